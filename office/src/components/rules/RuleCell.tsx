import { Toggle } from '@base-ui/react/toggle';
import { createDefaultRule } from '@glazeday/domain/starter-rules';
import { jobStatusSchema, type JobStatus, type Step } from '@glazeday/domain/statuses';
import type { StepRule } from '@glazeday/domain/step-rules';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from '../ui/Switch';
import { REQUIREMENTS } from './requirements';

interface RuleCellProps {
  status: JobStatus;
  step: Step;
  /** Undefined while `step` is not allowed in `status`. */
  rule: StepRule | undefined;
  onChange: (rule: StepRule | undefined) => void;
}

export function RuleCell({ status, step, rule, onChange }: RuleCellProps) {
  const { t } = useTranslation();
  const selectId = useId();
  const label = t('rules.grid.cell', {
    step: t(`common.step.${step}`),
    status: t(`common.status.${status}`),
  });

  return (
    <div role="group" aria-label={label} className="flex flex-col gap-1.5">
      <div className="flex items-center gap-2">
        <Switch
          label={t('rules.grid.allowed')}
          isLabelHidden
          checked={rule !== undefined}
          onCheckedChange={(isAllowed) =>
            onChange(isAllowed ? createDefaultRule(status, step) : undefined)
          }
        />
        {rule && (
          <label htmlFor={selectId} className="text-xs whitespace-nowrap text-ink-muted">
            {t('rules.grid.toStatus')}
          </label>
        )}
      </div>
      {rule && (
        <>
          <select
            id={selectId}
            className="h-7 w-full truncate rounded-md border border-line-strong bg-card pl-0.5 text-xs"
            value={rule.toStatus}
            onChange={(event) =>
              onChange({ ...rule, toStatus: jobStatusSchema.parse(event.target.value) })
            }
          >
            {jobStatusSchema.options.map((toStatus) => (
              <option key={toStatus} value={toStatus}>
                {t(`common.status.${toStatus}`)}
              </option>
            ))}
          </select>
          <div className="flex gap-1">
            {REQUIREMENTS.map(({ field, icon: Icon }) => (
              <Toggle
                key={field}
                aria-label={t(`rules.requirements.${field}`)}
                title={t(`rules.requirements.${field}`)}
                pressed={rule[field]}
                onPressedChange={(isRequired) => onChange({ ...rule, [field]: isRequired })}
                className="flex h-7 flex-1 items-center justify-center rounded-md border bg-card text-ink-muted hover:border-action data-pressed:border-action data-pressed:bg-action data-pressed:text-on-chrome"
              >
                <Icon className="size-4" />
              </Toggle>
            ))}
          </div>
        </>
      )}
    </div>
  );
}
