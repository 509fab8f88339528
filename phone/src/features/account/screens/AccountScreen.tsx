import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useEngineState } from '../../../queries/hooks';
import { CallOfficeButton } from '../../jobs/components/CallOfficeButton';
import { DeletionCard } from '../components/DeletionCard';

function AccountRow({ label, value }: { label: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <View>
      <Text color="ink-muted">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const profile = useEngineState((state) => state.profile);
  const companyName = useEngineState((state) => state.settings.name);
  return (
    <Screen title={t('account.title')}>
      <Card>
        <AccountRow label={t('account.installer')} value={profile?.installerName} />
        <AccountRow label={t('account.company')} value={companyName} />
        <AccountRow label={t('account.device')} value={profile?.deviceName} />
        <AccountRow label={t('account.version')} value={Constants.expoConfig?.version} />
        <CallOfficeButton />
      </Card>
      <DeletionCard requestedAt={profile?.deletionRequestedAt ?? null} />
    </Screen>
  );
}
