import { useTranslation } from 'react-i18next';
import { useLinkSignIn } from '../../hooks/use-sign-in';
import { getSignInFailure } from '../../services/sign-in';
import { EmailForm } from './EmailForm';
import { LoadingScreen } from './LoadingScreen';
import { SignInFrame } from './SignInFrame';
import { SignInScreen } from './SignInScreen';

/** Asks for the address only if this browser did not request the link. */
export function LinkSignInScreen() {
  const { t } = useTranslation();
  const { isTryingStoredEmail, isSubmitting, error, submitEmail } = useLinkSignIn();

  if (isTryingStoredEmail) return <LoadingScreen message={t('signIn.signingIn')} />;
  if (getSignInFailure(error) === 'link_expired') return <SignInScreen linkError={error} />;
  return (
    <SignInFrame title={t('signIn.confirm.title')} description={t('signIn.confirm.description')}>
      <EmailForm
        submitLabel={t('signIn.confirm.submit')}
        error={error}
        isPending={isSubmitting}
        onSubmit={submitEmail}
      />
    </SignInFrame>
  );
}
