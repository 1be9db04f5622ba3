import { useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOnline } from "@/hooks/use-is-online";
import { EstateTime } from "@/lib/estate-time";
import { getServerTime, useDeviceStore } from "@/stores/device-store";
import { useSessionStore } from "@/stores/session-store";

import { Banner } from "./ui/banner";

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const timeZone = useSessionStore((state) => state.user?.estate.timezone);
  const clockOffsetMs = useDeviceStore((state) => state.clockOffsetMs);
  const isRestoringCache = useIsRestoring();
  if (isOnline || isRestoringCache) return null;

  function formatMessage(): string {
    const updateTimes = queryClient
      .getQueryCache()
      .getAll()
      // A query that runs offline reads the phone, not the server.
      .filter((query) => query.options.networkMode !== "always")
      .map((query) => query.state.dataUpdatedAt);
    const updatedAt = Math.max(0, ...updateTimes);
    if (!timeZone || updatedAt === 0) return t("offline.banner");
    const estateTime = new EstateTime(timeZone, getServerTime);
    return t("offline.bannerWithTime", {
      time: estateTime.formatRecentTime(updatedAt + clockOffsetMs),
    });
  }

  return (
    <View role="alert" className="px-5 pb-3">
      <Banner tone="warning" icon="cloud-off" message={formatMessage()} />
    </View>
  );
}
