import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { completeSignIn, getStoredEmail, sendSignInLink } from '../services/sign-in';
import { queryKeys } from './query-keys';

// The sign-in form displays its own errors.
const meta = { isErrorHandled: () => true };

export function useSendSignInLink() {
  return useMutation({ mutationFn: sendSignInLink, meta });
}

/** Redeems the link with the stored address at once, or with the one given to `submitEmail`. */
export function useLinkSignIn() {
  const [storedEmail] = useState(getStoredEmail);
  // A link works once, and a query runs once however often its component mounts.
  const storedAttempt = useQuery({
    queryKey: queryKeys.linkSignIn,
    queryFn: storedEmail ? () => completeSignIn(storedEmail) : skipToken,
    retry: false,
    gcTime: 0,
    meta,
  });
  const typedAttempt = useMutation({ mutationFn: completeSignIn, meta });

  return {
    isTryingStoredEmail: storedEmail !== null && !storedAttempt.isError,
    isSubmitting: typedAttempt.isPending,
    error: typedAttempt.isIdle ? storedAttempt.error : typedAttempt.error,
    submitEmail: typedAttempt.mutate,
  };
}
