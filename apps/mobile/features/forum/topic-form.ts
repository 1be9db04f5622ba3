import { z } from "zod";

import { i18n } from "@/lib/i18n";
import { buildOptionalText, buildRequiredText, countCharacters } from "@/lib/validation";

const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 120;
export const MAX_BODY_LENGTH = 5000;

export const topicSchema = z.object({
  title: buildOptionalText(MAX_TITLE_LENGTH).refine(
    (title) => countCharacters(title) >= MIN_TITLE_LENGTH,
    i18n.t("forum.titleTooShort", { count: MIN_TITLE_LENGTH }),
  ),
  body: buildRequiredText(MAX_BODY_LENGTH, i18n.t("forum.bodyRequired")),
  pinned: z.boolean(),
});

export type TopicFormValues = z.infer<typeof topicSchema>;
