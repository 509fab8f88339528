import { findRuleWarnings } from '@glazeday/domain/rule-warnings';
import type { StepRule } from '@glazeday/domain/step-rules';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export function RuleWarnings({ rules }: { rules: readonly StepRule[] }) {
  const { t } = useTranslation();
  const warnings = findRuleWarnings(rules);
  if (warnings.length === 0) return null;

  return (
    <Notice tone="time" title={t('rules.warnings.title')}>
      <ul className="space-y-1">
        {warnings.map(({ status, kind }) => (
          <li key={status}>
            {t(`rules.warnings.${kind}`, { status: t(`common.status.${status}`) })}
          </li>
        ))}
      </ul>
    </Notice>
  );
}
