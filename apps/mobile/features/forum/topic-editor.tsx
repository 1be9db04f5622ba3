import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { RowGroup } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";

import { type TopicFormValues, topicSchema } from "./topic-form";

interface TopicEditorProps extends PropsWithChildren {
  kind: "discussion" | "announcement";
  title: string;
  submitLabel: string;
  defaultValues: TopicFormValues;
  mutation: { isPending: boolean; isSuccess: boolean };
  onSubmit: (values: TopicFormValues) => void;
}

export function TopicEditor({
  kind,
  defaultValues,
  onSubmit,
  children,
  ...screenProps
}: TopicEditorProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(topicSchema), defaultValues });
  return (
    <FormScreen
      {...screenProps}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit((values) => onSubmit(values))}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("forum.titleField")}
        placeholder={t(`forum.titlePlaceholders.${kind}`)}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t("forum.bodyField")}
        multiline
        className="min-h-48"
      />
      {kind === "announcement" && (
        <RowGroup>
          <Controller
            control={form.control}
            name="pinned"
            render={({ field }) => (
              <SwitchRow
                title={t("forum.pin")}
                subtitle={t("forum.pinHint")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
      {children}
    </FormScreen>
  );
}
