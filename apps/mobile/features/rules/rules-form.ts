import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { RuleSectionDraft } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { buildRequiredText } from "@/lib/validation";

export const MAX_SECTION_COUNT = 40;
const MAX_SECTION_TITLE_LENGTH = 120;
const MAX_SECTION_BODY_LENGTH = 5000;

export const rulesSchema = z.object({
  sections: z.array(
    z.object({
      id: z.string(),
      title: buildRequiredText(MAX_SECTION_TITLE_LENGTH, i18n.t("rules.titleRequired")),
      body: buildRequiredText(MAX_SECTION_BODY_LENGTH, i18n.t("rules.bodyRequired")),
    }),
  ),
});

export type RulesFormValues = z.infer<typeof rulesSchema>;

export function buildBlankSection(): RuleSectionDraft {
  return { id: randomUUID(), title: "", body: "" };
}
