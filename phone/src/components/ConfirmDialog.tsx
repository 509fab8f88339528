import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { TapGuard } from './TapGuard';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes the cancel button the filled one. */
  isCancelPreferred?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ isOpen, title, message, onCancel, ...props }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const confirmVariant = props.isCancelPreferred ? 'outline' : 'primary';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={title}
      onRequestClose={onCancel}
      // While an input has the focus, the ScrollView consumes the first tap to blur it.
      onShow={() => Keyboard.dismiss()}
    >
      <ScrollView
        className="bg-chrome/70"
        contentContainerClassName="grow justify-center px-5 py-16"
      >
        <View className="w-full max-w-md gap-2 self-center rounded-3xl bg-card p-5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="ink-muted" className="mb-3">
            {message}
          </Text>
          <TapGuard>
            <Button
              variant={props.isDestructive ? 'danger' : confirmVariant}
              label={props.confirmLabel}
              onPress={props.onConfirm}
            />
            <Button
              variant={props.isCancelPreferred ? 'primary' : 'outline'}
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </TapGuard>
        </View>
      </ScrollView>
    </Modal>
  );
}

/** Asks before unsaved input is dropped. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isOpen' | 'onConfirm' | 'onCancel'>,
) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
