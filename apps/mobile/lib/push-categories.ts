import type { NotificationCategory } from "./api/types";

/** Each category is an Android channel. An urgent one interrupts with a heads-up banner. */
export const PUSH_URGENCIES: Record<NotificationCategory, "urgent" | "normal"> = {
  entryRequests: "urgent",
  emergency: "urgent",
  visitors: "urgent",
  messages: "normal",
  parcels: "normal",
  payments: "normal",
  maintenance: "normal",
  announcements: "normal",
  forum: "normal",
  bookings: "normal",
  account: "normal",
};

/** The category whose pushes carry Approve and Decline. */
export const ANSWERABLE_CATEGORY = "entryRequests" satisfies NotificationCategory;
export const ANSWER_ACTIONS = ["approve", "decline"] as const;
