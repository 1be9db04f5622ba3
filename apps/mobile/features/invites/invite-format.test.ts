import { EstateTime } from "@/lib/estate-time";
import { buildInvite, NOW } from "@/testing/factories";

import { formatRowTime } from "./invite-format";

const estateTime = new EstateTime("Africa/Lagos", () => Date.parse(NOW));

test.each([
  ["active", "2027-01-09T17:05:00Z", "Today, 14:05 to 18:05"],
  ["active", "2027-01-12T16:00:00Z", "Until: 12 Jan, 17:00"],
  ["upcoming", "2027-01-12T16:00:00Z", "From: Today, 14:05"],
] as const)("the row of an %s invite that ends at %s shows %s", (status, validTo, expected) => {
  expect(formatRowTime(buildInvite({ validTo }), status, estateTime)).toBe(expected);
});
