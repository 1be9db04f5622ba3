import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatCountdown } from "@/lib/estate-time";
import { getServerTime } from "@/stores/device-store";
import { presentToast } from "@/stores/toast-store";

import { useRequestCodeMutation } from "./queries";

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ identifier }: { identifier: string }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(getServerTime);
  const remainingMs = sentAt + RESEND_DELAY_MS - useNow(1000);
  const requestMutation = useRequestCodeMutation({
    onSuccess: () => {
      setSentAt(getServerTime());
      presentToast({ tone: "success", message: t("signIn.resent") });
    },
  });

  if (remainingMs > 0) {
    return (
      <Text variant="secondary" className="py-4 text-center">
        {t("signIn.resendIn", { countdown: formatCountdown(remainingMs) })}
      </Text>
    );
  }
  return (
    <Button
      label={t("signIn.resend")}
      variant="link"
      isBusy={requestMutation.isPending}
      onPress={() => requestMutation.mutate(identifier)}
    />
  );
}
