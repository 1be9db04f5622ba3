import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useApiMutation } from "@/hooks/use-api-mutation";
import { useNow } from "@/hooks/use-now";
import { formatCountdown } from "@/lib/estate-time";
import { getServerTime } from "@/stores/device-store";

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  sendRequest: () => Promise<{ data: unknown }>;
  /** How many codes `sendRequest` sends. */
  codeCount?: number;
}

export function ResendCodeButton({ sendRequest, codeCount: count = 1 }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(getServerTime);
  const remainingMs = sentAt + RESEND_DELAY_MS - useNow(1000);
  const requestMutation = useApiMutation({
    sendRequest,
    failureMessage: t("signIn.requestFailed"),
    successMessage: t("signIn.resent", { count }),
    onSuccess: () => setSentAt(getServerTime()),
  });

  if (remainingMs > 0) {
    return (
      <Text variant="secondary" className="py-4 text-center">
        {t("signIn.resendIn", { count, countdown: formatCountdown(remainingMs) })}
      </Text>
    );
  }
  return (
    <Button
      label={t("signIn.resend", { count })}
      variant="link"
      isBusy={requestMutation.isPending}
      onPress={requestMutation.mutate}
    />
  );
}
