import { Navigate, useLocation } from 'react-router';
import { useCurrentUser } from '../../hooks/use-current-user';
import { isSignInLink, removeLinkParameters } from '../../services/sign-in';
import { LinkSignInScreen } from '../sign-in/LinkSignInScreen';
import { LoadingScreen } from '../sign-in/LoadingScreen';
import { MembershipGuard } from '../sign-in/MembershipGuard';
import { SignInScreen } from '../sign-in/SignInScreen';
import { ConsoleLayout } from './ConsoleLayout';

/** Sign-in has no URL of its own, so that a link to any page survives it. */
export function ConsoleRoot() {
  const user = useCurrentUser();
  const { pathname, search } = useLocation();

  if (user === undefined) return <LoadingScreen />;
  if (user === null) return isSignInLink(search) ? <LinkSignInScreen /> : <SignInScreen />;
  if (isSignInLink(search)) {
    return <Navigate replace to={{ pathname, search: removeLinkParameters(search) }} />;
  }
  return (
    <MembershipGuard key={user.uid} user={user}>
      <ConsoleLayout />
    </MembershipGuard>
  );
}
