import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form-screen";
import { ChoiceCards } from "@/components/ui/choice-cards";
import { Field } from "@/components/ui/field";
import { NAME_FIELD, PHONE_FIELD, PLATE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { VisitorKindChips } from "@/components/visitor-kinds";
import { useCapabilitiesQuery } from "@/features/auth/queries";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useRecordId } from "@/hooks/use-record-id";
import { createFieldErrorHandler } from "@/lib/form-errors";

import {
  buildInviteRequest,
  buildPresetWindow,
  type InviteFormValues,
  invitePrefillSchema,
  inviteSchema,
} from "./invite-form";
import { useCacheInvite, useCreateInviteMutation } from "./queries";
import { VisitWindowFields } from "./visit-window-fields";

export function InviteFormScreen() {
  const { t } = useTranslation();
  const inviteId = useRecordId();
  const estateTime = useEstateTime();
  const cacheInvite = useCacheInvite();
  const hasSms = useCapabilitiesQuery().data?.sms;
  const prefill = invitePrefillSchema.parse(useLocalSearchParams());
  const form = useForm<InviteFormValues>({
    resolver: zodResolver(inviteSchema),
    defaultValues: { ...prefill, ...buildPresetWindow("nextHours", estateTime), type: "single" },
  });
  const guestPhone = useWatch({ control: form.control, name: "guestPhone" });
  const createMutation = useCreateInviteMutation({
    onSuccess: (invite) => {
      cacheInvite(invite);
      router.replace(`/invites/${invite.id}`);
    },
    handleError: createFieldErrorHandler(form),
  });
  const typeOptions = inviteSchema.shape.type.options.map((value) => ({
    value,
    label: t(`invites.types.${value}`),
    description: t(`invites.typeDescriptions.${value}`),
  }));

  return (
    <FormScreen
      title={t("invites.formTitle")}
      submitLabel={t("invites.create")}
      onSubmit={form.handleSubmit((values) =>
        createMutation.mutate(buildInviteRequest(inviteId, values)),
      )}
      isDirty={form.formState.isDirty}
      mutation={createMutation}
    >
      <Controller
        control={form.control}
        name="visitorKind"
        render={({ field }) => <VisitorKindChips value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        {...NAME_FIELD}
        control={form.control}
        name="guestName"
        label={t("invites.guestName")}
      />
      <FormTextField
        {...PHONE_FIELD}
        control={form.control}
        name="guestPhone"
        label={t("invites.guestPhone")}
        hint={hasSms && guestPhone ? t("invites.smsHint") : undefined}
      />
      <FormTextField
        {...PLATE_FIELD}
        control={form.control}
        name="plate"
        label={t("fields.optionalPlate")}
      />
      <VisitWindowFields form={form} />
      <Field label={t("invites.entries")}>
        <Controller
          control={form.control}
          name="type"
          render={({ field }) => (
            <ChoiceCards
              label={t("invites.entries")}
              options={typeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
    </FormScreen>
  );
}
