import { useMemo } from "react";

import { EstateTime } from "@/lib/estate-time";
import { getServerTime } from "@/stores/device-store";

import { useCurrentUser } from "./use-current-user";

export function useEstateTime(): EstateTime {
  const { timezone } = useCurrentUser().estate;
  return useMemo(() => new EstateTime(timezone, getServerTime), [timezone]);
}
