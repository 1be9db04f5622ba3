import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// The Date header has a resolution of one second and arrives after a network delay.
const CLOCK_TOLERANCE_MS = 3000;

interface DeviceState {
  deviceId: string | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** Server time, in epoch milliseconds. */
  keypadLockedUntil: number;
}

/** State of the phone itself, which outlives a sign-out. */
export const useDeviceStore = create<DeviceState>()(
  persist((): DeviceState => ({ deviceId: null, clockOffsetMs: 0, keypadLockedUntil: 0 }), {
    name: "device",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getDeviceId(): string {
  const deviceId = useDeviceStore.getState().deviceId ?? randomUUID();
  useDeviceStore.setState({ deviceId });
  return deviceId;
}

/** Returns the current time by the server's clock, in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + useDeviceStore.getState().clockOffsetMs;
}

export function synchronizeClock(serverTime: number): void {
  if (Math.abs(serverTime - getServerTime()) > CLOCK_TOLERANCE_MS) {
    useDeviceStore.setState({ clockOffsetMs: serverTime - Date.now() });
  }
}

export function lockKeypad(durationSeconds: number): void {
  useDeviceStore.setState({ keypadLockedUntil: getServerTime() + durationSeconds * 1000 });
}
