import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { useNow } from "@/hooks/use-now";
import { useRealtimeInvalidation } from "@/hooks/use-realtime";
import { closePoll, createPoll, setVote } from "@/lib/api/generated";
import { getPollOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type { CreatePollRequest, PollResponse } from "@/lib/api/types";

const POLL_OPERATIONS: OperationName[] = ["getPoll", "getTopic", "listTopics"];

export function usePollQuery(topicId: string) {
  useRealtimeInvalidation("poll.changed", ["getPoll"]);
  const pollQuery = useQuery(getPollOptions({ path: { topic_id: topicId } }));
  const { data: poll, refetch } = pollQuery;
  const now = useNow();
  const hasJustClosed = poll?.isClosed === false && now >= Date.parse(poll.closesAt);

  // No event marks the closing time, and the results arrive only with a new response.
  useEffect(() => {
    if (hasJustClosed) void refetch();
  }, [hasJustClosed, refetch]);

  return pollQuery;
}

export function useCreatePollMutation(handlers: MutationHandlers<PollResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreatePollRequest) => createPoll({ body }),
    failureMessage: t("polls.postFailed"),
    invalidates: ["listTopics"],
    ...handlers,
  });
}

export function useVoteMutation(topicId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const path = { topic_id: topicId };
  return useApiMutation({
    sendRequest: (optionIds: string[]) => setVote({ path, body: { optionIds } }),
    failureMessage: t("polls.voteFailed"),
    successMessage: t("polls.voteSaved"),
    invalidates: POLL_OPERATIONS,
    onSuccess: (poll) => {
      queryClient.setQueryData(getPollOptions({ path }).queryKey, poll);
      onSuccess();
    },
  });
}

export function useClosePollMutation(topicId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: () => closePoll({ path: { topic_id: topicId } }),
    failureMessage: t("polls.closeFailed"),
    invalidates: POLL_OPERATIONS,
  });
}
