import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { EMAIL_FIELD } from "@/components/ui/field-presets";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { FormTextField } from "@/components/ui/text-field";
import { useDisclosure } from "@/hooks/use-disclosure";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { buildRequiredText, CODE_LENGTH, MAX_IDENTIFIER_LENGTH } from "@/lib/validation";

import { useVerifyStaffCodeMutation } from "./queries";

const staffCodeSchema = z.object({
  identifier: buildRequiredText(MAX_IDENTIFIER_LENGTH, i18n.t("staffCodes.identifierRequired")),
  code: z.string().length(CODE_LENGTH, i18n.t("staffCodes.codeRequired")),
});

function StaffCodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(staffCodeSchema),
    defaultValues: { identifier: "", code: "" },
  });
  const { field, fieldState } = useController({ control: form.control, name: "code" });
  const verifyMutation = useVerifyStaffCodeMutation({ handleError: createFieldErrorHandler(form) });
  return (
    <Sheet title={t("staffCodes.signInTitle")} onClose={onClose}>
      <Text>{t("staffCodes.signInDescription")}</Text>
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="identifier"
        icon="person-outline"
        label={t("staffCodes.identifier")}
      />
      <CodeInput
        label={t("signIn.code")}
        code={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button
        label={t("staffCodes.signIn")}
        isBusy={verifyMutation.isPending}
        onPress={form.handleSubmit((values) => verifyMutation.mutate(values))}
      />
    </Sheet>
  );
}

/** The sign-in screen's path for a code that a manager issued. It sends no SMS or e-mail. */
export function StaffCodeSignIn() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button label={t("staffCodes.open")} variant="link" size="small" onPress={sheet.open} />
      {sheet.isOpen && <StaffCodeSheet onClose={sheet.close} />}
    </>
  );
}
