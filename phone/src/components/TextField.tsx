import { toValidationCode } from '@glazeday/domain/fields';
import { cx } from 'class-variance-authority';
import { createContext, useContext, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePorts } from '../root/app-context';
import { palette } from '../theme/palette';
import { Text } from './Text';

/** Inside a sheet, a field must use the sheet's own input, which moves it above the keyboard. */
export const IsInSheetContext = createContext(false);

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that the form's schema can refuse it. */
  characterLimit?: number;
}

/** A labelled react-hook-form input. Its error message is a validation code. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { SheetTextInput } = usePorts();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');
  const errorMessage = error && t(`common.validation.${toValidationCode(error.message)}`);
  const validBorderClass = isFocused ? 'border-action' : 'border-line-strong';

  return (
    <View className={cx('gap-1', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={text.length > characterLimit ? 'danger' : 'ink-muted'}>
            {text.length}/{characterLimit}
          </Text>
        )}
      </View>
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={errorMessage ?? hint}
        value={text}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette['ink-muted']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={cx(
          'rounded-xl border-[1.5px] bg-card px-3 py-3 font-regular text-[18px] text-ink',
          inputProps.multiline ? 'max-h-48 min-h-24' : 'min-h-14',
          error ? 'border-danger' : validBorderClass,
        )}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <Text role="alert" variant="strong" color="danger">
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && <Text color="ink-muted">{hint}</Text>}
    </View>
  );
}
