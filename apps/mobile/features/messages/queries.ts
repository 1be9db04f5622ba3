import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { MessageDraft } from "@/components/thread/thread-message";
import { INBOX_OPERATIONS } from "@/features/notifications/queries";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { markConversationRead, sendDirectMessage } from "@/lib/api/generated";
import {
  countUnreadMessagesOptions,
  getConversationOptions,
  listConversationsInfiniteOptions,
  listDirectMessagesInfiniteOptions,
  listMessageRecipientsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, type OperationName } from "@/lib/api/invalidation";

const MARK_READ_RETRY_COUNT = 2;

const UNREAD_OPERATIONS: OperationName[] = [
  ...INBOX_OPERATIONS,
  "listConversations",
  "countUnreadMessages",
];

export const CONVERSATION_OPERATIONS: OperationName[] = [
  "listConversations",
  "getConversation",
  "listDirectMessages",
];

export function useConversationsQuery() {
  useRealtimeInvalidation("conversation.changed", ["listConversations"]);
  return usePagedQuery(listConversationsInfiniteOptions());
}

export function useUnreadMessageCount(): number {
  useRealtimeInvalidation("conversation.changed", ["countUnreadMessages"]);
  return useQuery(countUnreadMessagesOptions()).data?.unreadCount ?? 0;
}

export function useRecipientsQuery(search: string) {
  return usePagedQuery(listMessageRecipientsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: false },
  });
}

export function useConversationQuery(peerId: string) {
  useRealtimeInvalidation("conversation.changed", ["getConversation"]);
  return useQuery(getConversationOptions({ path: { user_id: peerId } }));
}

export function useDirectMessagesQuery(peerId: string) {
  useRealtimeInvalidation("conversation.changed", ["listDirectMessages"]);
  return usePagedQuery(listDirectMessagesInfiniteOptions({ path: { user_id: peerId } }));
}

export function sendMessageToPeer(peerId: string, draft: MessageDraft) {
  return sendDirectMessage({ path: { user_id: peerId }, body: draft });
}

/** The user does not start this write, so it has no toast, and waits for a connection. */
export function useMarkReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (peerId: string) => markConversationRead({ path: { user_id: peerId } }),
    networkMode: "online",
    retry: MARK_READ_RETRY_COUNT,
    onSuccess: () => invalidateOperations(queryClient, UNREAD_OPERATIONS),
  });
}
