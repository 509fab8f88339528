import { Dialog as BaseDialog } from '@base-ui/react/dialog';
import { cva, type VariantProps } from 'class-variance-authority';
import { X } from 'lucide-react';
import { useRef, type KeyboardEventHandler, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';

const FIELD_SELECTOR = ':is(input, select, textarea):enabled:not([aria-hidden], [hidden])';

const getPopupClasses = cva(
  'surface-card relative flex max-h-full w-full flex-col shadow-2xl outline-none',
  {
    variants: { size: { md: 'max-w-lg', lg: 'max-w-3xl', xl: 'max-w-6xl' } },
    defaultVariants: { size: 'md' },
  },
);

export interface DialogProps extends VariantProps<typeof getPopupClasses> {
  title: string;
  description?: string;
  role?: 'dialog' | 'alertdialog';
  /** The name of the field that receives the focus. By default, the first field does. */
  initialFieldName?: string;
  footer?: ReactNode;
  children?: ReactNode;
  onClose: () => void;
  onKeyDown?: KeyboardEventHandler;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({
  title,
  description,
  role = 'dialog',
  size,
  initialFieldName,
  footer,
  children,
  onClose,
  onKeyDown,
}: DialogProps) {
  const { t } = useTranslation();
  const popupRef = useRef<HTMLDivElement>(null);
  const fieldSelector = initialFieldName ? `[name=${initialFieldName}]` : FIELD_SELECTOR;

  return (
    <BaseDialog.Root open disablePointerDismissal onOpenChange={() => onClose()}>
      <BaseDialog.Portal>
        <BaseDialog.Viewport className="fixed inset-0 flex items-center justify-center bg-chrome/60 p-3 sm:p-6">
          <BaseDialog.Popup
            ref={popupRef}
            role={role}
            onKeyDown={onKeyDown}
            initialFocus={() => popupRef.current?.querySelector<HTMLElement>(fieldSelector) ?? true}
            className={getPopupClasses({ size })}
          >
            <div className="pt-5 pr-14 pb-3 pl-6">
              <BaseDialog.Title className="text-lg font-semibold">{title}</BaseDialog.Title>
              {description && (
                <BaseDialog.Description className="mt-1 text-ink-muted">
                  {description}
                </BaseDialog.Description>
              )}
            </div>
            <div className="relative space-y-4 overflow-y-auto px-6 pt-1 pb-6 empty:pb-1">
              {children}
            </div>
            {footer && (
              <div className="flex flex-wrap items-center justify-end gap-2 border-t px-6 py-4">
                {footer}
              </div>
            )}
            <IconButton
              label={t('common.actions.close')}
              icon={X}
              className="absolute top-3.5 right-3"
              onClick={() => onClose()}
            />
          </BaseDialog.Popup>
        </BaseDialog.Viewport>
      </BaseDialog.Portal>
    </BaseDialog.Root>
  );
}
