import { Button as BaseButton } from '@base-ui/react/button';
import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link, type LinkProps } from 'react-router';

const getButtonClasses = cva(
  'inline-flex shrink-0 items-center justify-center gap-2 rounded-lg border font-medium whitespace-nowrap select-none active:translate-y-px disabled:cursor-not-allowed disabled:opacity-50 aria-busy:cursor-progress [&>svg]:size-4 [&>svg]:shrink-0',
  {
    variants: {
      variant: {
        primary: 'border-transparent bg-action text-on-chrome hover:bg-action-pressed',
        secondary: 'border-line-strong/60 bg-card text-ink hover:bg-ground',
        ghost: 'border-transparent text-action hover:bg-action-tint',
        danger: 'border-transparent bg-danger text-on-chrome hover:brightness-90',
        chrome: 'border-transparent text-on-chrome hover:bg-chrome-raised',
      },
      size: { sm: 'h-8', md: 'h-10' },
      isIconOnly: { true: 'aspect-square', false: null },
    },
    compoundVariants: [
      { isIconOnly: false, size: 'sm', className: 'px-2.5' },
      { isIconOnly: false, size: 'md', className: 'px-4' },
    ],
    defaultVariants: { variant: 'primary', size: 'md', isIconOnly: false },
  },
);

interface Appearance extends Pick<VariantProps<typeof getButtonClasses>, 'variant' | 'size'> {
  icon?: LucideIcon;
}

export interface ButtonProps extends ComponentProps<'button'>, Appearance {
  /** Shows a spinner and ignores clicks, but keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant,
  size,
  icon: Icon,
  isPending = false,
  disabled,
  className,
  children,
  ...props
}: ButtonProps) {
  return (
    <BaseButton
      type="button"
      disabled={disabled || isPending}
      focusableWhenDisabled={isPending}
      aria-busy={isPending}
      className={getButtonClasses({ variant, size, isIconOnly: !children, className })}
      {...props}
    >
      {isPending ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
    </BaseButton>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'children'> {
  label: string;
  icon: LucideIcon;
}

export function IconButton({ label, variant = 'ghost', ...props }: IconButtonProps) {
  return <Button aria-label={label} title={label} variant={variant} {...props} />;
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...props
}: LinkProps & Appearance) {
  return (
    <Link className={getButtonClasses({ variant, size, className })} {...props}>
      {Icon && <Icon />}
      {children}
    </Link>
  );
}
