import { useTranslation } from 'react-i18next';
import { SettingsForm } from '../components/settings/SettingsForm';
import { PageHeader } from '../components/ui/PageHeader';

export function SettingsPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('settings.title')} description={t('settings.description')} />
      <SettingsForm />
    </>
  );
}
