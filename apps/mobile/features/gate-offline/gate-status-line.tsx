import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import { useNow } from "@/hooks/use-now";
import { isLiveStatus } from "@/lib/invite-status";
import { joinDetails } from "@/lib/text-format";

import { useGateCache, useQueueQuery } from "./local-queries";
import { isCacheCurrent } from "./offline-check";
import { useGateSyncQuery, useIsGateOnline } from "./queries";

interface GateStatus {
  tone: "success" | "warning" | "danger";
  icon: IconName;
  message: string;
}

/** Returns the connection's state, and the most urgent fact about the queue or the cache. */
export function useGateStatus(): GateStatus {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const now = useNow();
  const cache = useGateCache();
  const isOnline = useIsGateOnline();
  const isStored = useGateSyncQuery().data?.isStored ?? true;
  const { data: queue = [] } = useQueueQuery();
  const rejectedCount = queue.filter((item) => item.isRejected).length;
  const liveInviteCount = useMemo(
    () =>
      [...(cache?.invitesByCode.values() ?? [])].filter(({ status }) => isLiveStatus(status))
        .length,
    [cache],
  );

  function buildStatus(tone: GateStatus["tone"], icon: IconName, detail: string): GateStatus {
    const message = joinDetails(t(isOnline ? "gateSync.online" : "gateSync.offline"), detail);
    return { tone, icon: isOnline ? icon : "cloud-off", message };
  }

  if (rejectedCount > 0)
    return buildStatus(
      "danger",
      "sync-problem",
      t("gateSync.rejectedCount", { count: rejectedCount }),
    );
  if (queue.length > 0)
    return buildStatus(
      "warning",
      "cloud-upload",
      t("gateSync.waitingCount", { count: queue.length }),
    );
  if (!cache || !isCacheCurrent(cache, now))
    return buildStatus(
      "warning",
      "cloud-download",
      t(isOnline ? "gateSync.saving" : "gateSync.noCache"),
    );
  if (!isStored) return buildStatus("danger", "sd-card-alert", t("gateSync.storageFull"));
  if (isOnline)
    return buildStatus(
      "success",
      "cloud-done",
      t("gateSync.savedCount", { count: liveInviteCount }),
    );
  const time = estateTime.formatRecentTime(cache.updatedAt);
  return buildStatus("warning", "cloud-off", t("gateSync.usingCache", { time }));
}

export function GateStatusLine({ isChecking = false }: { isChecking?: boolean }) {
  const { t } = useTranslation();
  const { tone, icon, message: statusMessage } = useGateStatus();
  const message = isChecking ? t("gate.checking") : statusMessage;
  return (
    <Touchable
      aria-label={message}
      onPress={() => router.push("/gate-queue")}
      containerStyle={{ marginTop: -12 }}
      className="min-h-11 flex-row items-center justify-center gap-1.5 px-5 py-2"
    >
      <Icon name={icon} size={18} color={tone} />
      <Text
        variant="secondary"
        color={tone === "success" ? "foreground-muted" : tone}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {message}
      </Text>
    </Touchable>
  );
}
