import { getCompanyDate } from '@glazeday/domain/calendar';
import { localize } from './texts';
import type { WatchState } from './watch-store';
import { WatchDayScreen } from './WatchDayScreen';
import { WatchNotice, WatchWarning, type Notice } from './WatchNotice';

export function WatchScreen({ state, now }: { state: WatchState; now: Date }) {
  const { snapshot, result, isPhoneReachable } = state;

  function renderProgress(notice: 'connecting' | 'sending') {
    return <small className="watch-progress">{localize(`notice.${notice}.title`)}</small>;
  }

  function renderStatus(notice: Notice) {
    return (
      <>
        <WatchNotice notice={notice} />
        {!isPhoneReachable && snapshot && <WatchWarning textKey="notice.unreachable.title" />}
        <button onClick={() => void state.refreshDay()}>{localize('button.refresh')}</button>
      </>
    );
  }

  if (!snapshot)
    return isPhoneReachable ? renderProgress('connecting') : renderStatus('unreachable');
  const { phoneState, day } = snapshot;
  if (phoneState === 'locked') return renderStatus('locked');
  if (phoneState === 'not_activated') return renderStatus('notActivated');
  if (!day) return renderStatus('notLoaded');
  if (state.isSending) return renderProgress('sending');
  if (result) {
    return (
      <>
        <WatchNotice {...result} />
        {state.pendingStep && (
          <button className="primary" onClick={() => void state.sendPendingStep()}>
            {localize('button.retry')}
          </button>
        )}
        <button onClick={state.dismissResult}>{localize('button.close')}</button>
      </>
    );
  }
  if (day.date !== getCompanyDate(now, day.timeZone)) return renderStatus('outOfDate');
  if (day.jobs.length === 0) return renderStatus('emptyDay');
  return <WatchDayScreen day={day} state={state} />;
}
