import { parseRefusal, type RefusalReason } from '@glazeday/domain/api/errors';
import type {
  OfficeCommandInput,
  OfficeCommandName,
  OfficeCommandResult,
} from '@glazeday/domain/api/office';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { runOfficeCommand } from '../services/office-commands';

interface CommandOptions<Name extends OfficeCommandName, Values extends FieldValues> {
  /** Receives the field errors of an `invalid_input` refusal. */
  form?: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;
  /** The path of the form's values inside the command's input, such as `fields.`. */
  fieldPrefix?: string;
  /** Refusals that the caller displays itself. Every other failure shows a toast. */
  handledReasons?: RefusalReason[];
  onSuccess?: (result: OfficeCommandResult<Name>, input: OfficeCommandInput<Name>) => unknown;
}

export function useOfficeCommand<Name extends OfficeCommandName, Values extends FieldValues>(
  command: Name,
  { form, fieldPrefix = '', handledReasons = [], onSuccess }: CommandOptions<Name, Values> = {},
) {
  function getFieldErrors(error: Error) {
    return Object.entries(parseRefusal(error)?.fields ?? {})
      .filter(([path]) => path.startsWith(fieldPrefix))
      .map(([path, code]) => ({ name: path.slice(fieldPrefix.length) as Path<Values>, code }))
      .filter(({ name }) => form?.getValues(name) !== undefined);
  }

  function isErrorHandled(error: Error): boolean {
    const refusal = parseRefusal(error);
    if (!refusal) return false;
    return handledReasons.includes(refusal.reason) || getFieldErrors(error).length > 0;
  }

  return useMutation({
    mutationFn: (input: OfficeCommandInput<Name>) => runOfficeCommand(command, input),
    meta: { isErrorHandled },
    onSuccess,
    onError(error) {
      getFieldErrors(error).forEach(({ name, code }, index) => {
        form?.setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 });
      });
    },
  });
}
