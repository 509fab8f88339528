import { useInstallers } from '../../hooks/use-company';
import { PhoneLink } from '../ui/PhoneLink';

/** Renders nothing if the installer has no mobile number. */
export function InstallerPhoneLink({ installerId }: { installerId: string }) {
  const mobile = useInstallers().data?.find(({ id }) => id === installerId)?.mobile;
  return mobile ? <PhoneLink phoneNumber={mobile} /> : null;
}
