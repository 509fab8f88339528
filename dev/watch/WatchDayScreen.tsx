import { formatSlot } from '@glazeday/domain/calendar';
import type { WatchDay, WatchJob, WatchNextJob } from '@glazeday/domain/watch-messages';
import { ChevronLeft, List, Phone } from 'lucide-react';
import { Fragment, useState } from 'react';
import { formatMissing, localize } from './texts';
import type { WatchState } from './watch-store';
import { WatchNotice, WatchWarning } from './WatchNotice';

function JobSummary({ job }: { job: WatchJob }) {
  const slot = formatSlot(job);
  return (
    <>
      {job.priority !== 'normal' && <mark>{localize(`priority.${job.priority}`)}</mark>}
      <b className="amber">{job.isCarriedOver ? localize('job.yesterday', slot) : slot}</b>
      {job.status !== 'scheduled' && (
        <small className="accent">{localize(`status.${job.status}`)}</small>
      )}
      <strong>{job.street}</strong>
    </>
  );
}

function NextJob({ next, state }: { next: WatchNextJob; state: WatchState }) {
  return (
    <>
      <div className="watch-job">
        <JobSummary job={next.job} />
        <small>{next.locality}</small>
      </div>
      {next.actions.map(({ step, missing }) => (
        <Fragment key={step}>
          <button className="primary" onClick={() => void state.reportStep(next, step)}>
            {localize(`step.${step}`)}
          </button>
          {missing.length > 0 && <small className="amber">{formatMissing(missing)}</small>}
        </Fragment>
      ))}
      {next.actions.length === 0 && <small>{localize('next.noActions')}</small>}
      {next.contactPhone && (
        <>
          <a href={`tel:${next.contactPhone}`} aria-label={localize('next.call', next.contactName)}>
            <Phone size={16} />
            {next.contactName}
          </a>
          <small className="centered">{next.contactPhone}</small>
        </>
      )}
    </>
  );
}

export function WatchDayScreen({ day, state }: { day: WatchDay; state: WatchState }) {
  const [isListOpen, setIsListOpen] = useState(false);

  if (isListOpen) {
    return (
      <>
        <header>
          <button aria-label="Back" onClick={() => setIsListOpen(false)} autoFocus>
            <ChevronLeft size={20} />
          </button>
          <h3>{localize('day.title')}</h3>
        </header>
        <ul>
          {day.jobs.map((job) => (
            <li key={job.id} className="watch-job">
              <JobSummary job={job} />
            </li>
          ))}
        </ul>
      </>
    );
  }
  return (
    <>
      <h3>{localize(day.next ? 'next.title' : 'day.title')}</h3>
      {!state.isPhoneReachable && <WatchWarning textKey="notice.unreachable.title" />}
      {day.hasRejection && <WatchWarning textKey="day.rejection" />}
      {day.next ? <NextJob next={day.next} state={state} /> : <WatchNotice notice="finishedDay" />}
      <button onClick={() => setIsListOpen(true)}>
        <List size={16} />
        {localize('day.allJobs')}
      </button>
    </>
  );
}
