import { STARTER_RULES } from '@glazeday/domain/starter-rules';
import { useTranslation } from 'react-i18next';
import { RuleEditor, RuleEditorSkeleton } from '../components/rules/RuleEditor';
import { RuleWarnings } from '../components/rules/RuleWarnings';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Notice } from '../components/ui/Notice';
import { PageHeader } from '../components/ui/PageHeader';
import { ErrorState } from '../components/ui/States';
import { UnsavedChangesGuard } from '../components/ui/UnsavedChangesGuard';
import { useStepRules } from '../hooks/use-company';
import { useOfficeCommand } from '../hooks/use-office-command';
import { useRuleDraft } from '../hooks/use-rule-draft';
import { showToast } from '../services/toasts';

export function StepRulesPage() {
  const { t } = useTranslation();
  const { data: storedRules, isPending, isError, refetch } = useStepRules();
  const { rules, isDirty, hasConflict, setRules, discardChanges } = useRuleDraft(storedRules ?? []);
  const saveRules = useOfficeCommand('saveStepRules', {
    onSuccess: () => showToast(t('rules.saved')),
  });
  const isNewInstallation = storedRules?.length === 0 && !isDirty;
  const hasRules = storedRules !== undefined && !isNewInstallation;

  const actions = (
    <>
      {isDirty ? (
        <Button variant="secondary" onClick={discardChanges}>
          {t('rules.discard')}
        </Button>
      ) : (
        <Button variant="secondary" onClick={() => setRules(STARTER_RULES)}>
          {t('rules.starter.restore')}
        </Button>
      )}
      <Button
        isPending={saveRules.isPending}
        onClick={() => saveRules.mutate({ rules: [...rules] })}
      >
        {t('common.actions.save')}
      </Button>
    </>
  );

  return (
    <>
      <PageHeader
        title={t('rules.title')}
        description={t('rules.description')}
        actions={hasRules && actions}
      />
      {isNewInstallation && (
        <Notice
          title={t('rules.starter.title')}
          action={
            <Button
              isPending={saveRules.isPending}
              onClick={() => saveRules.mutate({ rules: [...STARTER_RULES] })}
            >
              {t('rules.starter.apply')}
            </Button>
          }
        >
          {t('rules.starter.description')}
        </Notice>
      )}
      {hasConflict && (
        <Notice tone="danger" title={t('rules.conflict.title')}>
          {t('rules.conflict.description')}
        </Notice>
      )}
      {isPending && <RuleEditorSkeleton />}
      {isError && (
        <Card>
          <ErrorState onRetry={refetch} />
        </Card>
      )}
      {storedRules && (
        <RuleEditor
          rules={rules}
          warnings={hasRules && <RuleWarnings rules={rules} />}
          onChange={setRules}
        />
      )}
      {isDirty && <UnsavedChangesGuard />}
    </>
  );
}
