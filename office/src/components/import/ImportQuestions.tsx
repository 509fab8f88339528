import { parseDateReadings } from '@glazeday/domain/job-import/parse-date';
import { SKIP_ROWS } from '@glazeday/domain/job-import/resolve-installers';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import type { JobImport, JobImportPreview } from '../../hooks/use-job-import';
import { SelectField } from '../ui/Fields';
import { Notice } from '../ui/Notice';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
/** A wrong column under "Installer" would otherwise render thousands of fields. */
const MAX_OPEN_INSTALLER_QUESTIONS = 12;

function DateOrderQuestion({ jobImport, dateText }: { jobImport: JobImport; dateText: string }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const readings = parseDateReadings(dateText);
  return (
    <SelectField
      label={t('jobImport.questions.date', { value: dateText })}
      hint={t('jobImport.questions.dateHint')}
      value={jobImport.answers.dateOrder ?? ''}
      onChange={({ target }) =>
        jobImport.updateAnswers({ dateOrder: DATE_ORDERS.find((order) => order === target.value) })
      }
    >
      <option value="">{t('jobImport.questions.choose')}</option>
      {DATE_ORDERS.map((order) => (
        <option key={order} value={order}>
          {formatLongDate(readings[order] ?? '')}
        </option>
      ))}
    </SelectField>
  );
}

export function ImportQuestions({
  jobImport,
  preview,
}: {
  jobImport: JobImport;
  preview: JobImportPreview;
}) {
  const { t } = useTranslation();
  const { sheet, installers, installerQuestions, hasOpenQuestions } = preview;
  const answers = jobImport.answers.installers;
  if (!sheet.ambiguousDate && installerQuestions.length === 0) return null;

  return (
    <Notice
      tone={hasOpenQuestions ? 'time' : 'neutral'}
      title={t(hasOpenQuestions ? 'jobImport.questions.open' : 'jobImport.questions.answered')}
    >
      <div className="grid gap-4 pt-1 sm:grid-cols-2 lg:grid-cols-3">
        {sheet.ambiguousDate && (
          <DateOrderQuestion jobImport={jobImport} dateText={sheet.ambiguousDate} />
        )}
        {installerQuestions
          .slice(0, answers.size + MAX_OPEN_INSTALLER_QUESTIONS)
          .map(({ key, name, rowCount }) => (
            <SelectField
              key={key}
              label={t('jobImport.questions.installer', { name })}
              hint={t('jobImport.questions.installerHint', { count: rowCount })}
              value={answers.get(key) ?? ''}
              onChange={({ target }) =>
                jobImport.updateAnswers({ installers: new Map(answers).set(key, target.value) })
              }
            >
              <option value="">{t('jobImport.questions.choose')}</option>
              {installers.map(({ id, displayName, email, mobile }) => (
                <option key={id} value={id}>
                  {[displayName, email ?? mobile].filter(Boolean).join(' · ')}
                </option>
              ))}
              <option value={SKIP_ROWS}>
                {t('jobImport.questions.skip', { count: rowCount })}
              </option>
            </SelectField>
          ))}
      </div>
    </Notice>
  );
}
