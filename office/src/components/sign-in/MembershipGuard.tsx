import { COLLECTIONS } from '@glazeday/domain/collections';
import { officeMemberSchema } from '@glazeday/domain/people';
import type { User } from 'firebase/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsQuery } from '../../hooks/use-company';
import { useIsConnected } from '../../hooks/use-connection';
import { useLiveDocument } from '../../hooks/use-live-query';
import { isPermissionDenied } from '../../services/errors';
import { signOut } from '../../services/sign-in';
import { Button } from '../ui/Button';
import { LoadingScreen } from './LoadingScreen';
import { SignInFrame } from './SignInFrame';

interface NoAccessScreenProps {
  reason: 'notMember' | 'removed' | 'loadFailed';
  email: string | null;
}

function NoAccessScreen({ reason, email }: NoAccessScreenProps) {
  const { t } = useTranslation();
  return (
    <SignInFrame
      title={t(`signIn.${reason}.title`)}
      description={t(`signIn.${reason}.description`, { email })}
    >
      <div className="grid grid-cols-2 gap-2">
        <Button variant="secondary" onClick={() => location.reload()}>
          {t('common.actions.retry')}
        </Button>
        <Button onClick={() => void signOut()}>{t('signIn.signOut')}</Button>
      </div>
    </SignInFrame>
  );
}

/** Renders `children` while `user` is an office member, once the company settings have loaded. */
export function MembershipGuard({ user, children }: { user: User; children: ReactNode }) {
  const { t } = useTranslation();
  const member = useLiveDocument(`${COLLECTIONS.officeMembers}/${user.uid}`, officeMemberSchema);
  const settings = useSettingsQuery();
  const isConnected = useIsConnected();
  const [wasMember, setWasMember] = useState(false);
  if (member.data && !wasMember) setWasMember(true);

  if (member.data === null || isPermissionDenied(member.error ?? settings.error)) {
    return <NoAccessScreen reason={wasMember ? 'removed' : 'notMember'} email={user.email} />;
  }
  if (member.isError || settings.isError) {
    return <NoAccessScreen reason="loadFailed" email={user.email} />;
  }
  if (member.isPending || settings.isPending) {
    return <LoadingScreen message={isConnected ? undefined : t('signIn.waitingForConnection')} />;
  }
  return children;
}
