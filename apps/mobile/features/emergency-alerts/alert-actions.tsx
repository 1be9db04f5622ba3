import { useTranslation } from "react-i18next";

import { ConfirmButton } from "@/components/confirm-button";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ReasonSheet } from "@/components/ui/reason-sheet";
import { useDisclosure } from "@/hooks/use-disclosure";
import { usePhoneCall } from "@/hooks/use-phone-call";
import type { EmergencyAlertResponse } from "@/lib/api/types";
import { getFirstName } from "@/lib/text-format";

import { useCancelAlertMutation, useResolveAlertMutation } from "./queries";

interface CallSenderButtonProps extends Pick<ButtonProps, "variant"> {
  alert: EmergencyAlertResponse;
}

export function CallSenderButton({
  alert: { senderName, senderPhone },
  variant,
}: CallSenderButtonProps) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  if (senderPhone === null) return null;
  return (
    <Button
      label={t("emergencyAlerts.callSender", { name: getFirstName(senderName) })}
      icon="call"
      variant={variant}
      onPress={() => callPhone(senderPhone)}
    />
  );
}

export function CancelAlertButton({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t("emergencyAlerts.cancel")}
      title={t("emergencyAlerts.cancelTitle")}
      description={t("emergencyAlerts.cancelDescription")}
      closeLabel={t("emergencyAlerts.keep")}
      mutation={useCancelAlertMutation(alertId)}
    />
  );
}

export function ResolveAlertButton({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const resolveMutation = useResolveAlertMutation(alertId);
  const label = t("emergencyAlerts.resolve");
  return (
    <>
      <Button label={label} icon="check" variant="success" onPress={sheet.open} />
      {sheet.isOpen && (
        <ReasonSheet
          title={label}
          description={t("emergencyAlerts.resolveDescription")}
          fieldLabel={t("emergencyAlerts.resolutionNote")}
          confirmLabel={label}
          confirmVariant="success"
          isBusy={resolveMutation.isPending}
          onConfirm={(note) => resolveMutation.mutate(note)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
