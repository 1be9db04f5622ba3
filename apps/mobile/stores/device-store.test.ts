import { NOW } from "@/testing/factories";

import { isClockSetBack, useDeviceStore } from "./device-store";

const HOUR_MS = 60 * 60 * 1000;

test("counts the time since a reboot when it checks the clock", () => {
  useDeviceStore.setState({ latestClockReading: Date.parse(NOW), latestUptimeMs: 720 * HOUR_MS });

  jest.advanceTimersByTime(6 * HOUR_MS);

  expect(isClockSetBack(Date.parse(NOW) + HOUR_MS)).toBe(true);
});
