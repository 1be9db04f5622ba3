/** What a thread draws for one record of a feature. */
export interface ThreadMessage {
  /** `own` and `other` are bubbles on opposite sides. `system` is a centered line. */
  kind: "own" | "other" | "system";
  body: string;
  /** Shown above the body, for threads with more than two participants. */
  authorLabel?: string;
  /** Shown after the time, for example "Edited". */
  note?: string;
  /** Adds an options button beside the bubble. The screen presents the actions. */
  onOpenActions?: () => void;
}

export interface MessageDraft {
  id: string;
  body: string;
}
