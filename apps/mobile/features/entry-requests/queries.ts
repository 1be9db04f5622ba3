import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { INBOX_OPERATIONS } from "@/features/notifications/queries";
import { sendPhoto } from "@/features/photos/queries";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeEvent, useRealtimeInvalidation } from "@/hooks/use-realtime";
import {
  answerEntryRequest,
  cancelEntryRequest,
  createEntryRequest,
  setEntryRequestPhoto,
} from "@/lib/api/generated";
import {
  getEntryRequestOptions,
  listEntryRequestContactsOptions,
  listEntryRequestsInfiniteOptions,
  listRecentEntryRequestsOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  CreateEntryRequestBody,
  EntryRequestAnswer,
  EntryRequestResponse,
} from "@/lib/api/types";
import type { LocalFile } from "@/lib/device-services";
import { getServerTime } from "@/stores/device-store";

// A new request and its answer must arrive even when the socket or Redis is down.
export const IDLE_POLL_INTERVAL_MS = 15_000;
const PENDING_POLL_INTERVAL_MS = 2000;
// The phone's clock can reach `callableFrom` a few seconds before the server's.
const CONTACTS_RETRY_COUNT = 2;

const REQUEST_OPERATIONS: OperationName[] = [
  "listRecentEntryRequests",
  "getEntryRequest",
  "listEntryRequests",
  "getHome",
  ...INBOX_OPERATIONS,
];

function hasPendingStatus(request: EntryRequestResponse | undefined): boolean {
  return request?.status === "pending";
}

/** Keeps every entry request query current. `EntryRequestMonitor` mounts it once. */
export function useRequestSubscription(): void {
  useRealtimeInvalidation("entryRequest.answered", REQUEST_OPERATIONS);
  useRealtimeInvalidation("entryRequest.changed", REQUEST_OPERATIONS);
}

/** Applies each answer to the recent requests at once. The refetch then adds who answered. */
export function useAnswerEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent("entryRequest.answered", ({ requestId, status, leaveAtGate }) => {
    const resolvedAt = new Date(getServerTime()).toISOString();
    const applyAnswer = (request: EntryRequestResponse) =>
      request.id === requestId ? { ...request, status, leaveAtGate, resolvedAt } : request;
    queryClient.setQueryData(
      listRecentEntryRequestsOptions().queryKey,
      (list) => list && { items: list.items.map(applyAnswer) },
    );
  });
}

/** Returns the requests of the last few minutes, oldest first. */
export function useRecentRequests(): EntryRequestResponse[] {
  const { data } = useQuery({
    ...listRecentEntryRequestsOptions(),
    refetchInterval: ({ state }) =>
      state.data?.items.some(hasPendingStatus) ? PENDING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  return data?.items ?? [];
}

export function useRequestHistoryQuery() {
  return usePagedQuery(listEntryRequestsInfiniteOptions());
}

export function useRequestQuery(requestId: string) {
  return useQuery({
    ...getEntryRequestOptions({ path: { request_id: requestId } }),
    placeholderData: useRecentRequests().find(({ id }) => id === requestId),
    refetchInterval: ({ state }) => hasPendingStatus(state.data) && PENDING_POLL_INTERVAL_MS,
  });
}

/** The numbers leave the cache as soon as no screen shows them. */
export function useContactsQuery(requestId: string) {
  return useQuery({
    ...listEntryRequestContactsOptions({ path: { request_id: requestId } }),
    retry: CONTACTS_RETRY_COUNT,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCreateRequestMutation(handlers: MutationHandlers<EntryRequestResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateEntryRequestBody) => createEntryRequest({ body }),
    failureMessage: t("entryRequests.sendFailed"),
    invalidates: REQUEST_OPERATIONS,
    ...handlers,
  });
}

export function useAttachPhotoMutation(requestId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: async (file: LocalFile) =>
      setEntryRequestPhoto({
        path: { request_id: requestId },
        body: { photoId: await sendPhoto(file) },
      }),
    failureMessage: t("entryRequests.photoFailed"),
    // The waiting guard would take a vibration for the answer.
    playFeedback: () => undefined,
  });
}

interface AnswerOptions extends Pick<MutationHandlers<EntryRequestResponse>, "handleError"> {
  successMessage?: string;
}

export function useAnswerMutation(options: AnswerOptions = {}) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: ({ requestId, ...body }: EntryRequestAnswer & { requestId: string }) =>
      answerEntryRequest({ path: { request_id: requestId }, body }),
    failureMessage: t("entryRequests.answerFailed"),
    invalidates: REQUEST_OPERATIONS,
    ...options,
    onSuccess: (request) => {
      const { queryKey } = getEntryRequestOptions({ path: { request_id: request.id } });
      queryClient.setQueryData(queryKey, request);
    },
  });
}

export function useCancelRequestMutation(requestId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => cancelEntryRequest({ path: { request_id: requestId } }),
    failureMessage: t("entryRequests.cancelFailed"),
    invalidates: REQUEST_OPERATIONS,
  });
}
