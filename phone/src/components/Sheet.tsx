import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { IsInSheetContext } from './TextField';
import { useFocusedInputScroll } from './use-focused-input-scroll';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** While true, every way of closing the sheet asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <TapGuard className="flex-1">{children}</TapGuard>
    </View>
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-3xl bg-card" />;
}

function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-line-strong" />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, hasUnsavedInput = false, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const { scrollViewRef, contentRef, handleLayout } = useFocusedInputScroll();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = useCallback(() => {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else sheetRef.current?.dismiss();
  }, [hasUnsavedInput]);

  useEffect(() => sheetRef.current?.present(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
        onPress={() => setIsConfirmingDiscard(hasUnsavedInput)}
        accessibilityLabel={t('common.cancel')}
        accessibilityHint={t('common.close')}
      />
    ),
    [hasUnsavedInput, t],
  );

  return (
    <>
      <BottomSheetModal
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its fields from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        enablePanDownToClose={!hasUnsavedInput}
        // By default, content that grows while the keyboard is open is covered and cannot scroll.
        keyboardBehavior="fillParent"
        keyboardBlurBehavior="restore"
        containerComponent={SheetContainer}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={onClose}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleLayout}
        >
          <View
            ref={contentRef}
            collapsable={false}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pl-5 pr-2">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
            </View>
            <View className="gap-4 px-5 pb-5 pt-2">
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
