import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form-screen";
import { Button } from "@/components/ui/button";
import { CodeInput } from "@/components/ui/code-input";
import { ResendCodeButton } from "@/features/auth/resend-code-button";
import type { IdentifierCodesRequest } from "@/lib/api/types";
import { createFieldErrorHandler } from "@/lib/form-errors";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import { formatIdentifier } from "@/lib/phone";
import { CODE_LENGTH } from "@/lib/validation";

import { sendIdentifierCodes, useChangeIdentifierMutation } from "./queries";

const codeSchema = z.string().length(CODE_LENGTH, i18n.t("identifierChange.codeRequired"));
const codesSchema = z.object({ newCode: codeSchema, currentCode: codeSchema });

type Codes = z.infer<typeof codesSchema>;

interface CodeFieldProps {
  control: Control<Codes>;
  name: keyof Codes;
  identifier: string;
}

function CodeField({ control, name, identifier }: CodeFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <CodeInput
      label={t("identifierChange.codeLabel", { identifier: formatIdentifier(identifier) })}
      code={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface IdentifierCodesFormProps {
  identifiers: IdentifierCodesRequest;
  /** Returns to the form that chose `identifiers`. */
  onEdit: () => void;
}

export function IdentifierCodesForm({ identifiers, onEdit }: IdentifierCodesFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codesSchema),
    defaultValues: { newCode: "", currentCode: "" },
  });
  const changeMutation = useChangeIdentifierMutation({
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form),
  });
  return (
    <FormScreen
      title={t("identifierChange.codesTitle")}
      submitLabel={t("identifierChange.confirm")}
      onSubmit={form.handleSubmit((codes) => changeMutation.mutate({ ...identifiers, ...codes }))}
      isDirty
      mutation={changeMutation}
    >
      <CodeField control={form.control} name="newCode" identifier={identifiers.newIdentifier} />
      <CodeField
        control={form.control}
        name="currentCode"
        identifier={identifiers.currentIdentifier}
      />
      <ResendCodeButton codeCount={2} sendRequest={() => sendIdentifierCodes(identifiers)} />
      <Button label={t("identifierChange.edit")} variant="link" onPress={onEdit} />
    </FormScreen>
  );
}
