import { Toast } from '@base-ui/react/toast';
import { CircleAlert, CircleCheck, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toastManager } from '../../services/toasts';
import { IconButton } from './Button';

function ToastList() {
  const { t } = useTranslation();
  return Toast.useToastManager().toasts.map((toast) => (
    <Toast.Root
      key={toast.id}
      toast={toast}
      role={toast.type === 'error' ? 'alert' : 'status'}
      aria-modal={undefined}
      className="surface-chrome flex items-center gap-3 rounded-xl py-2 pr-2 pl-4 shadow-xl data-limited:hidden data-[type=error]:bg-danger"
    >
      {toast.type === 'error' ? (
        <CircleAlert className="size-5 shrink-0" />
      ) : (
        <CircleCheck className="size-5 shrink-0 text-accent" />
      )}
      <Toast.Title render={<p />} className="min-w-0 flex-1 font-medium" />
      <IconButton
        label={t('common.toasts.dismiss')}
        icon={X}
        variant="chrome"
        size="sm"
        onClick={() => toastManager.close(toast.id)}
      />
    </Toast.Root>
  ));
}

export function Toaster() {
  const { t } = useTranslation();
  return (
    <Toast.Provider toastManager={toastManager}>
      <Toast.Portal>
        <Toast.Viewport
          aria-label={t('common.toasts.region')}
          className="fixed bottom-4 left-3 z-10 flex w-96 max-w-[calc(100vw-1.5rem)] flex-col-reverse gap-2 lg:left-6 lg:ml-sidebar"
        >
          <ToastList />
        </Toast.Viewport>
      </Toast.Portal>
    </Toast.Provider>
  );
}
