import { Dialog } from '@base-ui/react/dialog';
import { Menu, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { SideNavigation } from './SideNavigation';

export function NavigationDrawer() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = () => setIsOpen(false);

  return (
    <Dialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <Dialog.Trigger
        render={<IconButton label={t('shell.openMenu')} icon={Menu} className="-ml-2 lg:hidden" />}
      />
      <Dialog.Portal>
        <Dialog.Backdrop className="fixed inset-0 bg-chrome/60" />
        <Dialog.Popup
          aria-label={t('shell.navigation')}
          className="surface-chrome fixed inset-y-0 left-0 w-sidebar data-ending-style:-translate-x-full data-starting-style:-translate-x-full motion-safe:transition-transform"
        >
          <SideNavigation onNavigate={closeDrawer} />
          <IconButton
            label={t('common.actions.close')}
            icon={X}
            variant="chrome"
            className="absolute top-2.5 right-2"
            onClick={closeDrawer}
          />
        </Dialog.Popup>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
