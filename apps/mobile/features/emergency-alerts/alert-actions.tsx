import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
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
  const confirmation = useDisclosure();
  const cancelMutation = useCancelAlertMutation();
  const label = t("emergencyAlerts.cancel");
  return (
    <>
      <Button label={label} variant="dangerLink" size="small" onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("emergencyAlerts.cancelTitle")}
          description={t("emergencyAlerts.cancelDescription")}
          confirmLabel={label}
          closeLabel={t("emergencyAlerts.keep")}
          isBusy={cancelMutation.isPending}
          onConfirm={() => cancelMutation.mutate(alertId)}
          onClose={confirmation.close}
        />
      )}
    </>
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
