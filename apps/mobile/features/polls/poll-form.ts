import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

import { MAX_BODY_LENGTH, topicSchema } from "@/features/forum/topic-form";
import type { CreatePollRequest } from "@/lib/api/types";
import type { EstateTime } from "@/lib/estate-time";
import { i18n } from "@/lib/i18n";
import { buildOptionalText, buildRequiredText } from "@/lib/validation";

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;
const MAX_OPTION_LENGTH = 80;
const DEFAULT_DURATION_DAYS = 7;
const DEFAULT_CLOSING_HOUR = 18;

const optionsSchema = z
  .array(z.object({ label: buildRequiredText(MAX_OPTION_LENGTH, i18n.t("polls.optionRequired")) }))
  .superRefine((options, context) => {
    const labels = options.map((option) => option.label.toLowerCase());
    const index = labels.findIndex((label, labelIndex) => labels.indexOf(label) < labelIndex);
    if (index === -1) return;
    const message = i18n.t("errors.pollOptionRepeated");
    context.addIssue({ code: "custom", path: [index, "label"], message });
  });

// The server checks the closing time against its own clock, and names the field.
export const pollSchema = z.object({
  title: topicSchema.shape.title,
  body: buildOptionalText(MAX_BODY_LENGTH),
  options: optionsSchema,
  choiceType: z.enum(["single", "multiple"]),
  voterType: z.enum(["household", "resident"]),
  closesAt: z.date(),
});

export type PollFormValues = z.infer<typeof pollSchema>;

export function buildDefaultPoll(estateTime: EstateTime): PollFormValues {
  const closingDay = startOfDay(addDays(estateTime.getNow(), DEFAULT_DURATION_DAYS));
  return {
    title: "",
    body: "",
    options: Array.from({ length: MIN_OPTION_COUNT }, () => ({ label: "" })),
    choiceType: "single",
    voterType: "household",
    closesAt: setHours(closingDay, DEFAULT_CLOSING_HOUR),
  };
}

export function buildPollRequest(id: string, values: PollFormValues): CreatePollRequest {
  return {
    ...values,
    id,
    options: values.options.map((option) => option.label),
    closesAt: values.closesAt.toISOString(),
  };
}
