import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { registerToastHost, useToastStore } from "@/stores/toast-store";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

/**
 * Shows the toast at the bottom of its parent. Each screen and sheet has a host, because a native
 * modal covers everything that the root renders.
 */
export function ToastHost() {
  const { t } = useTranslation();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  if (!toast) return null;
  return (
    <View
      role="alert"
      pointerEvents={toast.onRetry ? "auto" : "none"}
      className="absolute inset-x-4 bottom-6 min-h-control flex-row items-center gap-3 rounded-2xl border border-border bg-surface-raised pl-4 pr-1"
    >
      <Icon
        name={toast.tone === "success" ? "check-circle-outline" : "error-outline"}
        color={toast.tone}
      />
      <Text variant="emphasis" className="flex-1 py-3 pr-2">
        {toast.message}
      </Text>
      {toast.onRetry && (
        <Button label={t("common.retry")} variant="link" size="small" onPress={toast.onRetry} />
      )}
    </View>
  );
}
