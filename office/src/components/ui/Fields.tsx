import { toValidationCode } from '@glazeday/domain/fields';
import { cx } from 'class-variance-authority';
import { ChevronDown } from 'lucide-react';
import { useId, type AriaAttributes, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const CONTROL_CLASSES =
  'block w-full min-w-0 rounded-lg border border-line-strong bg-card px-3 text-ink placeholder:text-ink-muted focus-visible:-outline-offset-1 disabled:bg-ground disabled:text-ink-muted aria-invalid:border-danger aria-invalid:outline-danger';

interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** A react-hook-form error whose `message` is a validation code. */
  error?: { message?: string };
  /** Applies to the wrapper of label and control. */
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  renderControl: (attributes: AriaAttributes & { id: string }) => ReactNode;
}

function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  renderControl,
}: FieldFrameProps) {
  const { t } = useTranslation();
  const id = useId();
  const messageId = useId();
  const message = error
    ? t(`common.validation.${toValidationCode(error.message)}`, { field: label })
    : hint;

  return (
    <div className={cx('relative flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'font-medium'}>
        {label}
      </label>
      {renderControl({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': message ? messageId : undefined,
      })}
      {message && (
        <p
          id={messageId}
          role={error && 'alert'}
          className={cx('text-xs', error ? 'font-medium text-danger' : 'text-ink-muted')}
        >
          {message}
        </p>
      )}
    </div>
  );
}

function splitProps<Props extends FieldProps>(props: Props) {
  const { label, isLabelHidden, hint, error, className, ...controlProps } = props;
  return { frameProps: { label, isLabelHidden, hint, error, className }, controlProps };
}

export function TextField(props: FieldProps & ComponentProps<'input'>) {
  const { frameProps, controlProps } = splitProps(props);
  return (
    <FieldFrame
      {...frameProps}
      renderControl={(attributes) => (
        <input
          autoComplete="off"
          className={cx(CONTROL_CLASSES, 'h-10')}
          {...attributes}
          {...controlProps}
        />
      )}
    />
  );
}

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>) {
  const { frameProps, controlProps } = splitProps(props);
  return (
    <FieldFrame
      {...frameProps}
      renderControl={(attributes) => (
        <textarea
          rows={3}
          className={cx(CONTROL_CLASSES, 'py-2')}
          {...attributes}
          {...controlProps}
        />
      )}
    />
  );
}

/** `children` are the `option` elements. */
export function SelectField(props: FieldProps & ComponentProps<'select'>) {
  const { frameProps, controlProps } = splitProps(props);
  return (
    <FieldFrame
      {...frameProps}
      renderControl={(attributes) => (
        <div className="relative">
          <select
            className={cx(CONTROL_CLASSES, 'h-10 appearance-none truncate pr-9')}
            {...attributes}
            {...controlProps}
          />
          <ChevronDown className="pointer-events-none absolute top-3 right-3 size-4 text-ink-muted" />
        </div>
      )}
    />
  );
}

export function CheckboxField({
  label,
  hint,
  className,
  ...props
}: Pick<FieldProps, 'label' | 'hint'> & ComponentProps<'input'>) {
  const hintId = useId();
  return (
    <div className={className}>
      <label className="flex min-h-6 w-fit cursor-pointer items-center gap-2">
        <input
          type="checkbox"
          aria-describedby={hint && hintId}
          className="size-4 shrink-0 accent-action"
          {...props}
        />
        {label}
      </label>
      {hint && (
        <p id={hintId} className="pl-6 text-xs text-ink-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
