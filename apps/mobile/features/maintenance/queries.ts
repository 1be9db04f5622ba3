import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { MessageDraft } from "@/components/thread/thread-message";
import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation, useRecordRoom } from "@/hooks/use-realtime";
import {
  assignWorker,
  closeMaintenanceRequest,
  createMaintenanceMessage,
  createMaintenanceRequest,
  reopenMaintenanceRequest,
  resolveMaintenanceRequest,
  startMaintenanceRequest,
  unassignWorker,
} from "@/lib/api/generated";
import {
  countMaintenanceRequestsOptions,
  getMaintenanceRequestOptions,
  listCandidateWorkersOptions,
  listMaintenanceMessagesInfiniteOptions,
  listMaintenanceRequestsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  CreateMaintenanceRequest,
  ListMaintenanceRequestsData,
  MaintenanceRequestResponse,
} from "@/lib/api/types";

export const MESSAGE_OPERATIONS: OperationName[] = ["listMaintenanceMessages"];
const REQUEST_OPERATIONS: OperationName[] = [
  ...MESSAGE_OPERATIONS,
  "listMaintenanceRequests",
  "countMaintenanceRequests",
  "getMaintenanceRequest",
  "getHome",
];

export type ActionInput =
  | { action: "assign"; workerId: string }
  | { action: "unassign" | "reopen"; reason: string }
  | { action: "start" | "resolve" | "close" };

export function useMaintenanceRequestsQuery(query: ListMaintenanceRequestsData["query"] = {}) {
  useRealtimeInvalidation("maintenanceRequest.changed", ["listMaintenanceRequests"]);
  return usePagedQuery(listMaintenanceRequestsInfiniteOptions({ query }));
}

export function useMaintenanceCountsQuery() {
  useRealtimeInvalidation("maintenanceRequest.changed", ["countMaintenanceRequests"]);
  return useQuery(countMaintenanceRequestsOptions());
}

export function useMaintenanceRequestQuery(requestId: string) {
  useRealtimeInvalidation("maintenanceRequest.changed", ["getMaintenanceRequest"]);
  return useQuery(getMaintenanceRequestOptions({ path: { request_id: requestId } }));
}

export function useMaintenanceMessagesQuery(requestId: string) {
  useRecordRoom("maintenanceRequest", requestId, MESSAGE_OPERATIONS);
  useRealtimeInvalidation("message.created", MESSAGE_OPERATIONS);
  return usePagedQuery(listMaintenanceMessagesInfiniteOptions({ path: { request_id: requestId } }));
}

export function useCandidateWorkersQuery(requestId: string) {
  return useQuery({
    ...listCandidateWorkersOptions({ path: { request_id: requestId } }),
    meta: { persist: false },
  });
}

/** Returns a function that caches a request, so that its screen opens at once, offline too. */
export function useCacheRequest(): (request: MaintenanceRequestResponse) => void {
  const queryClient = useQueryClient();
  return (request) => {
    const { queryKey } = getMaintenanceRequestOptions({ path: { request_id: request.id } });
    queryClient.setQueryData(queryKey, request);
  };
}

export function useCreateRequestMutation(
  uploadPhotos: () => Promise<string[]>,
  handlers: MutationHandlers<MaintenanceRequestResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: async (fields: Omit<CreateMaintenanceRequest, "photoIds">) =>
      createMaintenanceRequest({ body: { ...fields, photoIds: await uploadPhotos() } }),
    failureMessage: t("maintenance.createFailed"),
    successMessage: t("maintenance.created"),
    invalidates: REQUEST_OPERATIONS,
    ...handlers,
  });
}

function sendAction(requestId: string, input: ActionInput) {
  const path = { request_id: requestId };
  switch (input.action) {
    case "assign":
      return assignWorker({ path, body: { workerId: input.workerId } });
    case "unassign":
      return unassignWorker({ path, body: { reason: input.reason } });
    case "reopen":
      return reopenMaintenanceRequest({ path, body: { reason: input.reason } });
    case "start":
      return startMaintenanceRequest({ path });
    case "resolve":
      return resolveMaintenanceRequest({ path });
    case "close":
      return closeMaintenanceRequest({ path });
  }
}

export function useRequestActionMutation(
  requestId: string,
  onSuccess: () => void,
  successMessage?: string,
) {
  const { t } = useTranslation();
  const cacheRequest = useCacheRequest();
  return useApiMutation<MaintenanceRequestResponse, ActionInput>({
    sendRequest: (input) => sendAction(requestId, input),
    failureMessage: t("maintenance.updateFailed"),
    successMessage,
    invalidates: REQUEST_OPERATIONS,
    onSuccess: (request) => {
      cacheRequest(request);
      onSuccess();
    },
  });
}

export function sendMaintenanceMessage(requestId: string, draft: MessageDraft) {
  return createMaintenanceMessage({ path: { request_id: requestId }, body: draft });
}
