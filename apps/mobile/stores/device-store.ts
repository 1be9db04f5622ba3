import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// The Date header has a resolution of one second and arrives after a network delay.
const CLOCK_TOLERANCE_MS = 3000;
const MAX_CLOCK_CORRECTION_MS = 60_000;

// The server applies the same limits to the checks that reach it.
const MAX_UNKNOWN_PASSCODES = 5;
const UNKNOWN_PASSCODE_WINDOW_MS = 10 * 60 * 1000;
const KEYPAD_LOCK_SECONDS = 5 * 60;

interface DeviceState {
  deviceId: string | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** `performance.now()` at `latestClockReading`. */
  latestUptimeMs: number;
  /** This and the fields below are server times, in epoch milliseconds. */
  latestClockReading: number;
  keypadLockedUntil: number;
  unknownPasscodeTimes: number[];
}

/** State of the phone itself, which outlives a sign-out. */
export const useDeviceStore = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      deviceId: null,
      clockOffsetMs: 0,
      latestUptimeMs: 0,
      latestClockReading: 0,
      keypadLockedUntil: 0,
      unknownPasscodeTimes: [],
    }),
    {
      name: "device",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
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

/**
 * Returns a lower bound of the server time that does not depend on the phone's clock. React
 * Native counts `performance.now()` from boot, so it also advances while the app is closed. Sleep
 * or a reboot can only make the elapsed time too short.
 */
function getMinServerTime(): number {
  const { latestClockReading, latestUptimeMs } = useDeviceStore.getState();
  const uptimeMs = performance.now();
  // A smaller uptime means a reboot, since which `uptimeMs` has elapsed.
  return latestClockReading + (uptimeMs < latestUptimeMs ? uptimeMs : uptimeMs - latestUptimeMs);
}

function setClockReading(serverTime: number): void {
  useDeviceStore.setState({ latestClockReading: serverTime, latestUptimeMs: performance.now() });
}

/** Returns the time of a new entry or exit. A flat battery can reset the phone's clock to 1970. */
export function getServerInstant(): string {
  const now = getServerTime();
  return new Date(isClockSetBack(now) ? getMinServerTime() : now).toISOString();
}

export function synchronizeClock(serverTime: number): void {
  if (Math.abs(serverTime - getServerTime()) > CLOCK_TOLERANCE_MS) {
    useDeviceStore.setState({ clockOffsetMs: serverTime - Date.now() });
  }
  if (getMinServerTime() - serverTime > CLOCK_TOLERANCE_MS) setClockReading(serverTime);
}

export function recordClockReading(): void {
  setClockReading(Math.max(getMinServerTime(), getServerTime()));
}

/** Offline, a clock that was set back would make expired invites look valid. */
export function isClockSetBack(now: number): boolean {
  return now < getMinServerTime() - MAX_CLOCK_CORRECTION_MS;
}

export function lockKeypad(durationSeconds: number): void {
  useDeviceStore.setState({
    keypadLockedUntil: getServerTime() + durationSeconds * 1000,
    unknownPasscodeTimes: [],
  });
}

export function recordUnknownPasscode(): void {
  const now = getServerTime();
  const unknownPasscodeTimes = [...useDeviceStore.getState().unknownPasscodeTimes, now].filter(
    (time) => now - time < UNKNOWN_PASSCODE_WINDOW_MS,
  );
  useDeviceStore.setState({ unknownPasscodeTimes });
  if (unknownPasscodeTimes.length >= MAX_UNKNOWN_PASSCODES) lockKeypad(KEYPAD_LOCK_SECONDS);
}
