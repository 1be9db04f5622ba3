import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { TRADES } from "@/components/trade-field";
import { Field } from "@/components/ui/field";
import { IllustratedChoices } from "@/components/ui/illustrated-choices";
import { FormTextField } from "@/components/ui/text-field";
import { PhotoField } from "@/features/photos/photo-field";
import { usePhotoDrafts } from "@/features/photos/use-photo-drafts";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { buildRequiredText } from "@/lib/validation";

import { useCacheRequest, useCreateRequestMutation } from "./queries";
import { CATEGORY_ILLUSTRATIONS, MAX_TEXT_LENGTH } from "./request-format";

const MAX_PHOTO_COUNT = 3;

const requestSchema = z.object({
  category: z.enum(TRADES, i18n.t("maintenance.categoryRequired")),
  description: buildRequiredText(MAX_TEXT_LENGTH, i18n.t("maintenance.descriptionRequired")),
});

export function RequestFormScreen() {
  const { t } = useTranslation();
  const requestId = useRecordId();
  const cacheRequest = useCacheRequest();
  const photoDrafts = usePhotoDrafts();
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { category: undefined, description: "" },
  });
  const createMutation = useCreateRequestMutation(photoDrafts.uploadFiles, {
    onSuccess: (request) => {
      cacheRequest(request);
      router.replace(`/maintenance-requests/${request.id}`);
    },
    handleError: createFieldErrorHandler(form),
  });
  const categoryOptions = TRADES.map((value) => ({
    value,
    label: t(`maintenance.categories.${value}`),
    illustration: CATEGORY_ILLUSTRATIONS[value],
  }));

  return (
    <FormScreen
      title={t("maintenance.report")}
      submitLabel={t("maintenance.submit")}
      onSubmit={form.handleSubmit((values) => createMutation.mutate({ id: requestId, ...values }))}
      isDirty={form.formState.isDirty || photoDrafts.files.length > 0}
      mutation={createMutation}
    >
      <Controller
        control={form.control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label={t("maintenance.category")} error={fieldState.error?.message}>
            <IllustratedChoices
              label={t("maintenance.category")}
              options={categoryOptions}
              columnCount={TRADES.length}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t("maintenance.description")}
        placeholder={t("maintenance.descriptionPlaceholder")}
        multiline
      />
      <PhotoField
        label={t("maintenance.photos", { count: MAX_PHOTO_COUNT })}
        drafts={photoDrafts}
        maxCount={MAX_PHOTO_COUNT}
      />
    </FormScreen>
  );
}
