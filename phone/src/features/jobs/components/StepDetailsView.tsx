import type { StepDetails } from '@glazeday/domain/feedback';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/use-formatters';
import { formatPaneSize } from '../panes';

export function StepDetailsView({ details }: { details: Partial<StepDetails> }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { note, proposedDate, panes = [] } = details;
  return (
    <>
      {note ? <Text selectable>{note}</Text> : null}
      {proposedDate && <Text>{t('steps.date.proposed', { date: formatDay(proposedDate) })}</Text>}
      {panes.map((pane, index) => (
        <View
          key={index}
          className="flex-row flex-wrap justify-between gap-x-3 rounded-lg bg-ground px-3 py-2"
        >
          <Text className="shrink">{pane.position}</Text>
          <Text variant="strong">{formatPaneSize(pane)}</Text>
        </View>
      ))}
    </>
  );
}
