import type {
  PollOptionResponse,
  PollResponse,
  ReplyResponse,
  TopicResponse,
} from "@/lib/api/types";

import { buildPage, NOW } from "./factories";
import { mockResponse } from "./mock-server";

const POST_FIELDS = {
  authorId: "user-2",
  authorName: "Kunle Balogun",
  authorRole: "resident",
  authorUnitLabel: "C4",
  hidden: false,
  createdAt: NOW,
} as const;

export function buildTopic(fields: Partial<TopicResponse> = {}): TopicResponse {
  return {
    ...POST_FIELDS,
    id: "topic-1",
    estateId: "estate-1",
    title: "Football on Sunday",
    body: "Meet at the pitch.",
    isAnnouncement: false,
    pinned: false,
    editedAt: null,
    replyCount: 0,
    likeCount: 0,
    isLiked: false,
    pollClosesAt: null,
    hasVoted: false,
    readHouseholdCount: null,
    ...fields,
  };
}

export function buildReply(fields: Partial<ReplyResponse> = {}): ReplyResponse {
  return { ...POST_FIELDS, id: "reply-1", topicId: "topic-1", body: "Count me in.", ...fields };
}

export function buildPollOption(
  label: string,
  fields: Partial<PollOptionResponse> = {},
): PollOptionResponse {
  return { id: label.toLowerCase(), label, isSelected: false, voteCount: null, ...fields };
}

export function buildPoll(fields: Partial<PollResponse> = {}): PollResponse {
  return {
    topicId: "topic-1",
    choiceType: "single",
    voterType: "household",
    closesAt: "2099-01-01T00:00:00Z",
    isClosed: false,
    options: [buildPollOption("Red"), buildPollOption("Blue")],
    turnout: null,
    ...fields,
  };
}

export function mockThread(topic = buildTopic(), replies: ReplyResponse[] = []): void {
  mockResponse("get", `/topics/${topic.id}`, topic);
  mockResponse("get", `/topics/${topic.id}/replies`, buildPage(replies));
}
