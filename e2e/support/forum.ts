import { randomUUID } from "node:crypto";

import type { CreateTopicRequest, ReplyResponse, TopicResponse } from "@/lib/api/types";

import type { Account } from "./api";

export function createTopic(
  author: Account,
  fields: Partial<CreateTopicRequest> = {},
): Promise<TopicResponse> {
  const body = { id: randomUUID(), title: "Football on Sunday", body: "Meet at the pitch." };
  return author.api.post("/topics", { ...body, ...fields });
}

export function createReply(
  author: Account,
  topicId: string,
  body: string,
): Promise<ReplyResponse> {
  return author.api.post(`/topics/${topicId}/replies`, { id: randomUUID(), body });
}
