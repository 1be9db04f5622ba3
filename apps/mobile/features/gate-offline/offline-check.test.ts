import { readFileSync } from "node:fs";
import path from "node:path";

import type { CachedInvite } from "@/lib/api/types";
import { recordClockReading, synchronizeClock, useDeviceStore } from "@/stores/device-store";
import { buildInvite, NOW } from "@/testing/factories";
import { buildEntry, buildSnapshot } from "@/testing/gate-factories";

import { buildGateCache, type GateCache } from "./gate-cache";
import { checkCachedInvite } from "./offline-check";

interface ValidityCase {
  name: string;
  cachedAt: string;
  cachedInvite: Partial<CachedInvite>;
  expected: Record<string, string>;
}

// The server's test_invite_validity.py runs the same table.
const CASES_PATH = path.join(__dirname, "../../../api/tests/invite_validity_cases.json");
const CHECKS = (JSON.parse(readFileSync(CASES_PATH, "utf8")) as ValidityCase[]).flatMap((row) =>
  Object.entries(row.expected).map(([instant, expected]) => ({ ...row, instant, expected })),
);

function buildCache(invite: CachedInvite, generatedAt = NOW): GateCache {
  return buildGateCache({
    snapshot: buildSnapshot({ invites: [invite], generatedAt }),
    changes: null,
  });
}

function checkPasscode(cache: GateCache | null, instant = NOW) {
  return checkCachedInvite(cache, [], { code: "004217" }, Date.parse(instant));
}

test.each(CHECKS)(
  "$name is $expected at $instant",
  ({ cachedInvite, cachedAt, instant, expected }) => {
    const cache = buildCache(buildInvite(cachedInvite), cachedAt);

    expect(checkPasscode(cache, instant).result).toBe(expected);
  },
);

test.each([
  ["2027-01-08T13:05:00Z", "valid"],
  ["2027-01-08T13:04:59Z", "cacheOutdated"],
])("a cache from %s gives %s", (generatedAt, expected) => {
  expect(checkPasscode(buildCache(buildInvite(), generatedAt)).result).toBe(expected);
});

test("finds an invite by its QR token", () => {
  const request = { qrToken: "a".repeat(21) };

  const check = checkCachedInvite(buildCache(buildInvite()), [], request, Date.parse(NOW));

  expect(check.result).toBe("valid");
});

test("cannot check without a cache", () => {
  expect(checkPasscode(null).result).toBe("cacheOutdated");
});

test("cannot check after the clock was set back", () => {
  jest.setSystemTime(Date.parse("2027-01-09T18:00:00Z"));
  recordClockReading();

  expect(checkPasscode(buildCache(buildInvite())).result).toBe("clockChanged");
});

test("cannot check after the clock was set back to a time after its last reading", () => {
  recordClockReading();
  jest.advanceTimersByTime(6 * 60 * 60 * 1000);

  const check = checkPasscode(buildCache(buildInvite()), "2027-01-09T14:00:00Z");

  expect(check.result).toBe("clockChanged");
});

test("cannot check after a reboot with the clock behind its last reading", () => {
  useDeviceStore.setState({
    latestClockReading: Date.parse("2027-01-09T18:00:00Z"),
    latestUptimeMs: 30 * 24 * 60 * 60 * 1000,
  });

  recordClockReading();

  expect(checkPasscode(buildCache(buildInvite())).result).toBe("clockChanged");
});

test("trusts the clock again once the server has confirmed it", () => {
  jest.setSystemTime(Date.parse("2027-01-09T18:00:00Z"));
  recordClockReading();

  synchronizeClock(Date.parse(NOW));

  expect(checkPasscode(buildCache(buildInvite())).result).toBe("valid");
});

test("a change replaces the invite in the snapshot", () => {
  const cache = buildGateCache({
    snapshot: buildSnapshot({ invites: [buildInvite()] }),
    changes: buildSnapshot({ isSnapshot: false, invites: [buildInvite({ status: "cancelled" })] }),
  });

  expect(checkPasscode(cache).result).toBe("cancelled");
});

test("reports a visitor who is already inside", () => {
  const entries = [buildEntry({ inviteId: "invite-1", inAt: "2027-01-09T08:14:00Z" })];
  const snapshot = buildSnapshot({ invites: [buildInvite({ type: "multi" })], entries });

  expect(checkPasscode(buildGateCache({ snapshot, changes: null })).insideSince).toBe(
    "2027-01-09T08:14:00Z",
  );
});
