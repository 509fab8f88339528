import type { JobStatus } from '@glazeday/domain/statuses';
import { getAllowedRules, type StepRule } from '@glazeday/domain/step-rules';
import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../ui/Pills';
import { REQUIREMENTS } from './requirements';

interface PhonePreviewProps {
  rules: readonly StepRule[];
  status: JobStatus;
}

export function PhonePreview({ rules, status }: PhonePreviewProps) {
  const { t } = useTranslation();
  const allowedRules = getAllowedRules(rules, status);

  return (
    <section
      aria-label={t('rules.preview.title')}
      className="mx-auto flex min-h-112 w-64 flex-col overflow-hidden rounded-4xl bg-ground p-1 outline-6 -outline-offset-6 outline-chrome"
    >
      <div className="surface-chrome space-y-2 rounded-b-2xl px-3 pt-5 pb-4">
        <h2 className="text-base font-semibold">{t('rules.preview.title')}</h2>
        <StatusPill status={status} />
      </div>
      <p className="p-3 text-xs text-ink-muted">{t('rules.preview.hint')}</p>
      <div className="mt-auto p-3 pb-5 text-center">
        {allowedRules.length === 0 && (
          <p className="surface-card p-3 font-medium">{t('rules.preview.noActions')}</p>
        )}
        <ul className="space-y-2 empty:hidden">
          {allowedRules.map((rule, index) => (
            <StepPreview key={rule.id} rule={rule} isPrimary={index === 0} />
          ))}
        </ul>
      </div>
    </section>
  );
}

function StepPreview({ rule, isPrimary }: { rule: StepRule; isPrimary: boolean }) {
  const { t } = useTranslation();
  const requiredItems = REQUIREMENTS.filter(({ field }) => rule[field]).map(({ field }) =>
    field === 'requiresPhoto' && rule.step === 'completed'
      ? t('rules.preview.installationPhoto')
      : t(`rules.preview.${field}`),
  );

  return (
    <li
      className={cx(
        'rounded-xl border border-action p-3',
        isPrimary ? 'bg-action text-on-chrome' : 'bg-card text-action',
      )}
    >
      <p className="font-semibold">{t(`common.step.${rule.step}`)}</p>
      {requiredItems.length > 0 && (
        <p className="text-xs">{t('rules.preview.needs', { items: requiredItems })}</p>
      )}
    </li>
  );
}
