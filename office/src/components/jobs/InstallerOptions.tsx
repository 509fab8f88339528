import type { Installer } from '@glazeday/domain/people';
import { useTranslation } from 'react-i18next';

export function InstallerOptions({ installers }: { installers: Installer[] | undefined }) {
  const { t } = useTranslation();
  return installers?.map(({ id, displayName }) => (
    <option key={id} value={id}>
      {displayName || t('common.deletedInstaller')}
    </option>
  ));
}
