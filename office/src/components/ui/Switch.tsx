import { Switch as BaseSwitch } from '@base-ui/react/switch';

interface SwitchProps extends Omit<BaseSwitch.Root.Props, 'className'> {
  label: string;
  isLabelHidden?: boolean;
}

export function Switch({ label, isLabelHidden, ...props }: SwitchProps) {
  return (
    <label className="relative inline-flex cursor-pointer items-center gap-2">
      <BaseSwitch.Root
        className="flex h-6 w-10 shrink-0 rounded-full bg-line-strong p-1 data-checked:bg-action data-disabled:opacity-50"
        {...props}
      >
        <BaseSwitch.Thumb className="size-4 rounded-full bg-card data-checked:translate-x-4 motion-safe:transition-transform" />
      </BaseSwitch.Root>
      <span className={isLabelHidden ? 'sr-only' : undefined}>{label}</span>
    </label>
  );
}
