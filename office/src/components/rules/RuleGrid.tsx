import { jobStatusSchema, stepSchema, type JobStatus, type Step } from '@glazeday/domain/statuses';
import { findRule, type StepRule } from '@glazeday/domain/step-rules';
import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../ui/Pills';
import { REQUIREMENTS } from './requirements';
import { RuleCell } from './RuleCell';

interface RuleGridProps {
  rules: readonly StepRule[];
  selectedStatus: JobStatus;
  onSelectStatus: (status: JobStatus) => void;
  onChange: (rules: StepRule[]) => void;
}

export function RuleGrid({ rules, selectedStatus, onSelectStatus, onChange }: RuleGridProps) {
  const { t } = useTranslation();

  function renderCell(status: JobStatus, step: Step) {
    const rule = findRule(rules, status, step);
    const otherRules = rules.filter((candidate) => candidate !== rule);
    return (
      <td key={step} className="border-l p-2.5">
        <RuleCell
          status={status}
          step={step}
          rule={rule}
          onChange={(editedRule) => onChange(editedRule ? [...otherRules, editedRule] : otherRules)}
        />
      </td>
    );
  }

  return (
    <div className="surface-card overflow-hidden">
      <RequirementLegend />
      <div className="relative overflow-x-auto">
        <table aria-label={t('rules.title')} className="w-full min-w-176 table-fixed text-left">
          <thead className="bg-ground/50">
            <tr>
              <th scope="col" className="caps-label w-36 p-2.5">
                {t('rules.grid.status')}
              </th>
              {stepSchema.options.map((step) => (
                <th key={step} scope="col" className="border-l p-2.5 font-semibold">
                  {t(`common.step.${step}`)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {jobStatusSchema.options.map((status) => (
              <tr
                key={status}
                className={cx(
                  'border-t align-top',
                  status === selectedStatus && 'bg-action-tint/40',
                )}
                onFocus={() => onSelectStatus(status)}
                onClick={() => onSelectStatus(status)}
              >
                <th scope="row" className="p-2.5">
                  <button
                    type="button"
                    aria-pressed={status === selectedStatus}
                    title={t('rules.grid.showPreview')}
                    className="flex rounded-full"
                  >
                    <StatusPill status={status} />
                  </button>
                </th>
                {stepSchema.options.map((step) => renderCell(status, step))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </div>
  );
}

function RequirementLegend() {
  const { t } = useTranslation();
  return (
    <ul className="flex flex-wrap gap-x-5 gap-y-1 border-b px-2.5 py-2.5 text-xs text-ink-muted">
      {REQUIREMENTS.map(({ field, icon: Icon }) => (
        <li key={field} className="flex items-center gap-1.5">
          <Icon className="size-4" />
          {t(`rules.requirements.${field}`)}
        </li>
      ))}
    </ul>
  );
}
