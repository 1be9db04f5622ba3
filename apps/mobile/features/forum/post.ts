import type { ReplyResponse, TopicResponse } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";

export type Post = TopicResponse | ReplyResponse;

export function isTopic(post: Post): post is TopicResponse {
  return "title" in post;
}

export function getPostType(post: Post): "topic" | "reply" {
  return isTopic(post) ? "topic" : "reply";
}

export function getTopicKind(topic: TopicResponse): "announcement" | "poll" | "discussion" {
  if (topic.isAnnouncement) return "announcement";
  return topic.pollClosesAt === null ? "discussion" : "poll";
}

/** Returns a manager's role, a resident's unit, or null for a resident who is hidden. */
export function getAuthorTag(post: Post): string | null {
  return post.authorRole === "manager" ? i18n.t("roles.manager") : post.authorUnitLabel;
}

/** Joins the lines of `body`, so that blank lines do not use up a preview. */
export function formatPreview(body: string): string {
  return body.replace(/\s+/g, " ");
}
