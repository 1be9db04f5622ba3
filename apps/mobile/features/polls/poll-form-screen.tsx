import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "@/components/date-time-field";
import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { ChoiceCards } from "@/components/ui/choice-cards";
import { Field } from "@/components/ui/field";
import { FormTextField } from "@/components/ui/text-field";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";

import { buildDefaultPoll, buildPollRequest, type PollFormValues, pollSchema } from "./poll-form";
import { PollOptionFields } from "./poll-option-fields";
import { useCreatePollMutation } from "./queries";

function PollRuleFields({ control }: { control: Control<PollFormValues> }) {
  const { t } = useTranslation();
  const choiceType = useController({ control, name: "choiceType" });
  const voterType = useController({ control, name: "voterType" });
  const closesAt = useController({ control, name: "closesAt" });
  return (
    <>
      <Field label={t("polls.choiceType")}>
        <ChoiceCards
          label={t("polls.choiceType")}
          options={pollSchema.shape.choiceType.options.map((value) => ({
            value,
            label: t(`polls.choiceTypes.${value}`),
            description: t(`polls.choiceTypeDescriptions.${value}`),
          }))}
          value={choiceType.field.value}
          onChange={choiceType.field.onChange}
        />
      </Field>
      <Field label={t("polls.voterType")}>
        <ChoiceCards
          label={t("polls.voterType")}
          options={pollSchema.shape.voterType.options.map((value) => ({
            value,
            label: t(`polls.voterTypes.${value}`),
            description: t(`polls.voterTypeDescriptions.${value}`),
          }))}
          value={voterType.field.value}
          onChange={voterType.field.onChange}
        />
      </Field>
      <DateTimeField
        label={t("polls.closesAt")}
        mode="datetime"
        value={closesAt.field.value}
        onChange={closesAt.field.onChange}
        error={closesAt.fieldState.error?.message}
      />
    </>
  );
}

export function PollFormScreen() {
  const { t } = useTranslation();
  const topicId = useRecordId();
  const form = useForm<PollFormValues>({
    resolver: zodResolver(pollSchema),
    defaultValues: buildDefaultPoll(useEstateTime()),
  });
  const createMutation = useCreatePollMutation({
    onSuccess: () => router.replace(`/topics/${topicId}`),
    handleError: createFieldErrorHandler(form),
  });

  return (
    <FormScreen
      title={t("polls.formTitle")}
      submitLabel={t("polls.post")}
      onSubmit={form.handleSubmit((values) =>
        createMutation.mutate(buildPollRequest(topicId, values)),
      )}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <FormTextField control={form.control} name="title" label={t("polls.question")} />
      <PollOptionFields control={form.control} />
      <PollRuleFields control={form.control} />
      <FormTextField control={form.control} name="body" label={t("polls.details")} multiline />
      <Banner tone="neutral" icon="groups" message={t("polls.notifyHint")} />
    </FormScreen>
  );
}
