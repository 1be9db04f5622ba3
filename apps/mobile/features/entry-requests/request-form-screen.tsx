import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/text-field";
import { PhotoField } from "@/features/photos/photo-field";
import { usePhotoDrafts } from "@/features/photos/use-photo-drafts";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { buildOptionalText } from "@/lib/validation";

import { buildVisitorParams } from "./navigation";
import { useAttachPhotoMutation, useCreateRequestMutation } from "./queries";
import { VisitorFields, visitorPrefillSchema, visitorSchema } from "./visitor-fields";

const MAX_NOTE_LENGTH = 500;

const requestSchema = visitorSchema.extend({ note: buildOptionalText(MAX_NOTE_LENGTH) });

export function RequestFormScreen() {
  const { t } = useTranslation();
  const requestId = useRecordId();
  const isOnline = useIsOnline();
  const photoDrafts = usePhotoDrafts();
  const [photo] = photoDrafts.files;
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { ...visitorPrefillSchema.parse(useLocalSearchParams()), note: "" },
  });
  const photoMutation = useAttachPhotoMutation(requestId);
  const createMutation = useCreateRequestMutation({
    onSuccess: () => {
      // The photo follows the request, so that a slow upload does not keep the visitor waiting.
      if (photo) photoMutation.mutate(photo);
      router.dismissTo("/requests");
    },
    handleError: createFieldErrorHandler(form),
  });

  function openManualEntryForm(): void {
    const values = form.getValues();
    // The values move to the next form, so there is nothing to discard.
    form.reset(values);
    router.replace({ pathname: "/manual-entries/new", params: buildVisitorParams(values) });
  }

  return (
    <FormScreen
      title={t("entryRequests.new")}
      submitLabel={t("entryRequests.send")}
      onSubmit={form.handleSubmit(({ unitLabel, ...fields }) =>
        createMutation.mutate({ id: requestId, ...fields }),
      )}
      isDirty={form.formState.isDirty || photo !== undefined}
      mutation={createMutation}
    >
      {!isOnline && (
        <Banner tone="neutral" icon="info-outline" message={t("entryRequests.offline")} />
      )}
      <FormProvider {...form}>
        <VisitorFields />
      </FormProvider>
      {(!isOnline || createMutation.isError) && (
        <Button
          label={t("manualEntries.open")}
          icon="edit"
          variant="secondary"
          onPress={openManualEntryForm}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        icon="notes"
        label={t("entryRequests.note")}
      />
      <PhotoField label={t("entryRequests.photo")} drafts={photoDrafts} maxCount={1} />
    </FormScreen>
  );
}
