import type { JobFields } from '@glazeday/domain/commands/jobs';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { AttentionLink } from '../components/attention/AttentionLink';
import { AttentionPanel } from '../components/attention/AttentionPanel';
import { DayBoard } from '../components/board/DayBoard';
import { DayPicker } from '../components/board/DayPicker';
import { SetupChecklist } from '../components/board/SetupChecklist';
import type { JobMove } from '../components/board/use-job-drag';
import { DeletionRequests } from '../components/installers/DeletionRequests';
import { EditJobDialog } from '../components/jobs/EditJobDialog';
import { NewJobDialog } from '../components/jobs/NewJobDialog';
import { Button } from '../components/ui/Button';
import { PageHeader } from '../components/ui/PageHeader';
import { useBoardDate } from '../hooks/use-day-board';
import { useFormatters } from '../hooks/use-formatters';

export function DayBoardPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatLongDate } = useFormatters();
  const { date, today, setDate } = useBoardDate();
  const [newJobDefaults, setNewJobDefaults] = useState<Partial<JobFields> | null>(null);
  const [move, setMove] = useState<JobMove | null>(null);

  return (
    <>
      <PageHeader
        title={t('shell.pages.board')}
        description={formatLongDate(date)}
        actions={
          <>
            <DayPicker date={date} today={today} onChange={setDate} />
            <Button icon={Plus} onClick={() => setNewJobDefaults({ date })}>
              {t('board.newJob')}
            </Button>
          </>
        }
      />
      <SetupChecklist />
      <DeletionRequests onReview={() => void navigate('/installers')} />
      <AttentionLink boardDate={date} />
      <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_20rem]">
        <DayBoard date={date} onCreateJob={setNewJobDefaults} onMoveJob={setMove} />
        <AttentionPanel boardDate={date} />
      </div>
      {newJobDefaults && (
        <NewJobDialog defaults={newJobDefaults} onClose={() => setNewJobDefaults(null)} />
      )}
      {move && (
        <EditJobDialog job={move.job} initialChanges={move.target} onClose={() => setMove(null)} />
      )}
    </>
  );
}
