import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { formatApiError, getApiError, isTransientError } from "@/lib/api/errors";
import { invalidateOperations, type OperationName } from "@/lib/api/invalidation";
import { playFailureFeedback, playSuccessFeedback } from "@/lib/haptics";
import { hideToast, presentToast, type Toast } from "@/stores/toast-store";

/** What a screen passes to a feature's mutation hook. */
export interface MutationHandlers<Result> {
  onSuccess?: (result: Result) => void | Promise<void>;
  /** Returns true when the screen has shown `error` itself, which suppresses the toast. */
  handleError?: (error: unknown) => boolean;
}

interface ApiMutationOptions<Result, Input> extends MutationHandlers<Result> {
  sendRequest: (input: Input) => Promise<{ data: Result }>;
  /** Shown with Retry when the server cannot be reached. */
  failureMessage: string;
  successMessage?: string;
  invalidates?: readonly OperationName[];
  playFeedback?: (result: Result) => void;
}

export type ApiMutation<Result, Input = void> = UseMutationResult<Result, unknown, Input>;

/** Sends a write, refreshes the queries that it affects, and reports a failure with Retry. */
export function useApiMutation<Result, Input = void>(
  options: ApiMutationOptions<Result, Input>,
): ApiMutation<Result, Input> {
  const { invalidates = [], playFeedback = playSuccessFeedback } = options;
  const queryClient = useQueryClient();
  const retryToast = useRef<Toast | null>(null);

  // Retry must not resend a form that the user has left.
  useEffect(() => () => hideToast(retryToast.current), []);

  const mutation: ApiMutation<Result, Input> = useMutation({
    mutationFn: async (input: Input) => (await options.sendRequest(input)).data,
    onMutate: () => hideToast(retryToast.current),
    onSuccess: async (result) => {
      playFeedback(result);
      void invalidateOperations(queryClient, invalidates);
      if (options.successMessage)
        presentToast({ tone: "success", message: options.successMessage });
      await options.onSuccess?.(result);
    },
    onError: (error, input) => {
      playFailureFeedback();
      // A rejection often means that the screen shows stale data.
      if (!isTransientError(error)) void invalidateOperations(queryClient, invalidates);
      if (options.handleError?.(error)) return;
      const message = getApiError(error) ? formatApiError(error) : options.failureMessage;
      if (isTransientError(error)) {
        retryToast.current = { tone: "danger", message, onRetry: () => mutation.mutate(input) };
        presentToast(retryToast.current);
      } else {
        presentToast({ tone: "danger", message });
      }
    },
  });
  return mutation;
}
