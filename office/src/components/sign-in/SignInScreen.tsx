import { useTranslation } from 'react-i18next';
import { useSendSignInLink } from '../../hooks/use-sign-in';
import { getStoredEmail } from '../../services/sign-in';
import { Button } from '../ui/Button';
import { EmailForm } from './EmailForm';
import { SignInFrame } from './SignInFrame';

/** `linkError` is the failure of the link that led here. */
export function SignInScreen({ linkError = null }: { linkError?: Error | null }) {
  const { t } = useTranslation();
  const sendLink = useSendSignInLink();

  if (sendLink.isSuccess) {
    return (
      <SignInFrame
        title={t('signIn.linkSent.title')}
        description={t('signIn.linkSent.description', { email: sendLink.variables })}
      >
        <Button variant="secondary" autoFocus onClick={() => sendLink.reset()}>
          {t('signIn.linkSent.back')}
        </Button>
      </SignInFrame>
    );
  }

  return (
    <SignInFrame title={t('signIn.title')} description={t('signIn.description')}>
      <EmailForm
        defaultEmail={getStoredEmail()}
        submitLabel={t('signIn.sendLink')}
        error={sendLink.isIdle ? linkError : sendLink.error}
        isPending={sendLink.isPending}
        onSubmit={sendLink.mutate}
      />
    </SignInFrame>
  );
}
