import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useInstallers, useSettings, useStepRules } from '../../hooks/use-company';
import { ButtonLink } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pills';

/** Leads a new installation through its set-up, and disappears once that is complete. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const settings = useSettings();
  const rules = useStepRules().data;
  const installers = useInstallers().data;
  if (!rules || !installers) return null;

  const tasks = [
    { name: 'settings', path: '/settings', isDone: settings.name !== '' },
    { name: 'rules', path: '/rules', isDone: rules.length > 0 },
    { name: 'installers', path: '/installers', isDone: installers.length > 0 },
  ] as const;
  const nextTask = tasks.find((task) => !task.isDone);
  if (!nextTask) return null;

  return (
    <Card title={t('board.setup.title')} isFlush>
      <ol className="grid max-md:divide-y md:grid-cols-3 md:divide-x">
        {tasks.map((task, index) => (
          <li key={task.name} className="flex flex-col items-start gap-1 p-5">
            <h3 className="font-semibold">
              {index + 1}. {t(`board.setup.${task.name}.title`)}
            </h3>
            <p className="mb-3 flex-1 text-ink-muted">
              {t(`board.setup.${task.name}.description`)}
            </p>
            {task.isDone ? (
              <Pill tone="done" icon={Check}>
                {t('board.setup.done')}
              </Pill>
            ) : (
              <ButtonLink to={task.path} variant={task === nextTask ? 'primary' : 'secondary'}>
                {t(`board.setup.${task.name}.action`)}
              </ButtonLink>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
