import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeEvent, useRealtimeInvalidation, useRecordRoom } from "@/hooks/use-realtime";
import { useRefetchOnReturn } from "@/hooks/use-refetch-on-return";
import {
  createReply,
  createTopic,
  deleteReply,
  deleteTopic,
  recordAnnouncementRead,
  setTopicLike,
  updateAnnouncement,
} from "@/lib/api/generated";
import {
  getAnnouncementReadCountOptions,
  getTopicOptions,
  listRepliesInfiniteOptions,
  listTopicsInfiniteOptions,
  listTopicsInfiniteQueryKey,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { invalidateOperations, type OperationName } from "@/lib/api/invalidation";
import type {
  CreateReplyRequest,
  CreateTopicRequest,
  TopicPage,
  TopicResponse,
  UpdateAnnouncementRequest,
} from "@/lib/api/types";
import { playKeyFeedback } from "@/lib/haptics";

import { isTopic, type Post } from "./post";

const THREAD_OPERATIONS: OperationName[] = [
  "getTopic",
  "listReplies",
  "getPoll",
  "getAnnouncementReadCount",
];
export const REPLY_OPERATIONS: OperationName[] = ["getTopic", "listReplies", "listTopics"];
export const POST_OPERATIONS: OperationName[] = [
  ...REPLY_OPERATIONS,
  "listModerationItems",
  "getHome",
];

export function useTopicsQuery(search: string) {
  useRealtimeInvalidation("topic.changed", ["listTopics"]);
  // `reply.created` reaches only an open topic, but the topic's author also gets a notification.
  useRealtimeInvalidation("notification.created", ["listTopics"]);
  const query = usePagedQuery(listTopicsInfiniteOptions({ query: { search } }), {
    keepsPreviousData: true,
    meta: { persist: search === "" },
  });
  useRefetchOnReturn(query.refetch);
  return query;
}

export function useTopicQuery(topicId: string) {
  return useQuery(getTopicOptions({ path: { topic_id: topicId } }));
}

/** Lists a topic's replies, and keeps them, the topic and its poll up to date. */
export function useRepliesQuery(topicId: string) {
  const queryClient = useQueryClient();
  useRecordRoom("topic", topicId, THREAD_OPERATIONS);
  useRealtimeInvalidation("reply.created", REPLY_OPERATIONS);
  useRealtimeEvent("topic.changed", (event) => {
    if (event.topicId === topicId) void invalidateOperations(queryClient, THREAD_OPERATIONS);
  });
  return usePagedQuery(listRepliesInfiniteOptions({ path: { topic_id: topicId } }));
}

export function useReadCountQuery(topicId: string) {
  return useQuery(getAnnouncementReadCountOptions({ path: { topic_id: topicId } }));
}

/** Returns a function that caches a topic, so that its screen opens at once, offline too. */
export function useCacheTopic(): (topic: TopicResponse) => void {
  const queryClient = useQueryClient();
  return (topic) =>
    queryClient.setQueryData(getTopicOptions({ path: { topic_id: topic.id } }).queryKey, topic);
}

function replaceListedTopic(queryClient: QueryClient, topic: TopicResponse): void {
  const updatePage = (page: TopicPage): TopicPage => ({
    ...page,
    items: page.items.map((item) => (item.id === topic.id ? topic : item)),
  });
  queryClient.setQueriesData<InfiniteData<TopicPage>>(
    { queryKey: listTopicsInfiniteQueryKey() },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

export function useCreateTopicMutation(handlers: MutationHandlers<TopicResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateTopicRequest) => createTopic({ body }),
    failureMessage: t("forum.postFailed"),
    invalidates: ["listTopics"],
    ...handlers,
  });
}

export function useUpdateAnnouncementMutation(
  topicId: string,
  handlers: MutationHandlers<TopicResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UpdateAnnouncementRequest) =>
      updateAnnouncement({ path: { topic_id: topicId }, body }),
    failureMessage: t("forum.saveFailed"),
    invalidates: ["getTopic", "listTopics"],
    ...handlers,
  });
}

export function useLikeMutation(topicId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const cacheTopic = useCacheTopic();
  return useApiMutation({
    sendRequest: (isLiked: boolean) =>
      setTopicLike({ path: { topic_id: topicId }, body: { isLiked } }),
    failureMessage: t("forum.likeFailed"),
    playFeedback: playKeyFeedback,
    onSuccess: (topic: TopicResponse) => {
      cacheTopic(topic);
      replaceListedTopic(queryClient, topic);
    },
  });
}

export function useDeletePostMutation(handlers: MutationHandlers<unknown>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (post: Post) =>
      isTopic(post)
        ? deleteTopic({ path: { topic_id: post.id } })
        : deleteReply({ path: { reply_id: post.id } }),
    failureMessage: t("forum.deleteFailed"),
    successMessage: t("forum.deleted"),
    invalidates: POST_OPERATIONS,
    ...handlers,
  });
}

/** The user did not ask for this write, so it waits for a connection and fails without a toast. */
export function useRecordReadMutation() {
  return useMutation({
    mutationFn: (topicId: string) => recordAnnouncementRead({ path: { topic_id: topicId } }),
    networkMode: "online",
  });
}

export function sendReply(topicId: string, body: CreateReplyRequest) {
  return createReply({ path: { topic_id: topicId }, body });
}
