import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { cancelInvite, createInvite } from "@/lib/api/generated";
import {
  getInviteOptions,
  listInvitesInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreateInviteRequest, InviteResponse } from "@/lib/api/types";

const INVITE_OPERATIONS: OperationName[] = ["listInvites", "getInvite", "getHome"];

/** Refetches invites when one changes, or when an entry uses one. */
function useInviteInvalidation(): void {
  useRealtimeInvalidation("invite.changed", INVITE_OPERATIONS);
  useRealtimeInvalidation("entry.changed", INVITE_OPERATIONS);
}

export function useInvitesQuery() {
  useInviteInvalidation();
  return usePagedQuery(listInvitesInfiniteOptions());
}

export function useInviteQuery(inviteId: string) {
  useInviteInvalidation();
  return useQuery(getInviteOptions({ path: { invite_id: inviteId } }));
}

/** Returns a function that caches an invite, so that its screen opens at once, offline too. */
export function useCacheInvite(): (invite: InviteResponse) => void {
  const queryClient = useQueryClient();
  return (invite) =>
    queryClient.setQueryData(getInviteOptions({ path: { invite_id: invite.id } }).queryKey, invite);
}

export function useCreateInviteMutation(handlers: MutationHandlers<InviteResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateInviteRequest) => createInvite({ body }),
    failureMessage: t("invites.createFailed"),
    invalidates: INVITE_OPERATIONS,
    ...handlers,
  });
}

export function useCancelInviteMutation(inviteId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => cancelInvite({ path: { invite_id: inviteId } }),
    failureMessage: t("invites.cancelFailed"),
    invalidates: INVITE_OPERATIONS,
    onSuccess: useCacheInvite(),
  });
}
