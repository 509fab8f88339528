import { cx } from 'class-variance-authority';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled set of radio buttons that wraps onto further lines. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <View className="gap-1">
      <Text variant="strong">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={cx(
                'min-h-12 max-w-full grow flex-row items-center justify-center gap-1 rounded-xl border-[1.5px] px-3 py-1 active:opacity-70',
                isSelected ? 'border-action bg-action-tint' : 'border-line-strong bg-card',
              )}
            >
              {isSelected && <Icon icon={Check} color="action" size={18} />}
              <Text variant="strong" color={isSelected ? 'action' : 'ink'} className="shrink">
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
