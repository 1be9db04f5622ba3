import { NOW } from "@/testing/factories";
import { buildEntry } from "@/testing/gate-factories";

import { getPresence } from "./presence";

test.each([
  ["delivery", 30, "inside"],
  ["delivery", 31, "overstaying"],
  ["taxi", 31, "overstaying"],
  ["service", 31, "inside"],
  ["guest", 1440, "inside"],
  ["guest", 1441, "exitNotRecorded"],
  ["taxi", 1441, "exitNotRecorded"],
] as const)("a %s without an exit after %i minutes is %s", (visitorKind, minuteCount, expected) => {
  const now = Date.parse(NOW) + minuteCount * 60_000;

  expect(getPresence(buildEntry({ visitorKind }), now)).toBe(expected);
});
