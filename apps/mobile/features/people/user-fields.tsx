import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TradeField } from "@/components/trade-field";
import { EMAIL_FIELD, NAME_FIELD, PHONE_FIELD } from "@/components/ui/field-presets";
import { FormTextField } from "@/components/ui/text-field";
import { useHasSms } from "@/features/auth/queries";

import { isManagedRole, type UserFormValues } from "./user-form";

interface UserFieldsProps {
  control: Control<UserFormValues>;
  /** False when the phone number is a contact number and not a sign-in identifier. */
  setsIdentifiers: boolean;
}

export function UserFields({ control, setsIdentifiers }: UserFieldsProps) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: "role" });
  const { field: trade } = useController({ control, name: "trade" });
  const hasSms = useHasSms();
  const requiresEmail = !hasSms && !isManagedRole(role);
  const hintWithoutSms = t(requiresEmail ? "people.emailOnlyHint" : "people.staffCodeHint");
  return (
    <>
      <FormTextField {...NAME_FIELD} control={control} name="name" label={t("fields.fullName")} />
      <FormTextField
        {...PHONE_FIELD}
        control={control}
        name="phone"
        label={t("fields.phone")}
        hint={setsIdentifiers ? undefined : t("people.contactNumberHint")}
      />
      {setsIdentifiers && (
        <FormTextField
          {...EMAIL_FIELD}
          control={control}
          name="email"
          label={t(requiresEmail ? "fields.email" : "fields.optionalEmail")}
          hint={hasSms ? t("people.signInHint") : hintWithoutSms}
        />
      )}
      {role === "worker" && <TradeField value={trade.value} onChange={trade.onChange} />}
    </>
  );
}
