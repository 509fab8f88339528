import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';

export function NoActionsMessage() {
  const { t } = useTranslation();
  return (
    <Text variant="strong" color="ink-muted" className="text-center">
      {t('steps.noActions')}
    </Text>
  );
}
