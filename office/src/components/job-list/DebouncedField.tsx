import { useEffect, useState, type ComponentProps } from 'react';
import { TextField } from '../ui/Fields';

const DEBOUNCE_MS = 250;

interface DebouncedFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  onValueChange: (value: string) => void;
}

/** Reports its text after a pause in typing, so that a keystroke does not start a query. */
export function DebouncedField({ value, onValueChange, ...props }: DebouncedFieldProps) {
  // Holds the typed text until it comes back as `value`.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);

  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => onValueChange(draft), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft, onValueChange]);

  return (
    <TextField
      {...props}
      value={draft ?? value}
      onChange={(event) => setDraft(event.target.value)}
    />
  );
}
