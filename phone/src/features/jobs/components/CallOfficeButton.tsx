import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../../components/LinkButton';
import { useEngineState } from '../../../queries/hooks';
import { getCallUrl } from '../links';

/** Renders nothing until the office has saved its phone number. */
export function CallOfficeButton({ className }: { className?: string }) {
  const { t } = useTranslation();
  const officePhone = useEngineState((state) => state.settings.officePhone);
  if (officePhone === '') return null;
  return (
    <LinkButton
      icon={Phone}
      label={t('common.callOffice')}
      url={getCallUrl(officePhone)}
      className={className}
    />
  );
}
