import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { UiPorts } from '../root/app-context';

// The library types its ref as gesture-handler's wrapper, which forwards React Native's TextInput.
export const SheetTextInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as UiPorts['SheetTextInput'];
