import { NOW } from "@/testing/factories";

import { EstateTime, formatCountdown } from "./estate-time";

function buildEstateTime(timeZone = "Africa/Lagos"): EstateTime {
  return new EstateTime(timeZone, () => Date.parse(NOW));
}

test.each([
  ["2027-01-09T17:05:00Z", "Today, 14:05 to 18:05"],
  ["2027-01-09T23:30:00Z", "Today, 14:05 to Tomorrow, 00:30"],
  ["2027-01-15T16:00:00Z", "Today, 14:05 to 15 Jan, 17:00"],
])("formats a window that ends at %s", (end, expected) => {
  expect(buildEstateTime().formatWindow(NOW, end)).toBe(expected);
});

test.each([
  ["Europe/London", "2027-03-28T00:59:00Z", "28 Mar, 00:59"],
  ["Europe/London", "2027-03-28T01:00:00Z", "28 Mar, 02:00"],
  ["Asia/Kathmandu", "2027-01-09T18:15:00.123456Z", "Tomorrow, 00:00"],
  ["America/St_Johns", "2027-01-01T03:29:00Z", "31 Dec 2026, 23:59"],
])("formats the local time in %s at %s", (timeZone, instant, expected) => {
  expect(buildEstateTime(timeZone).formatDateTime(instant)).toBe(expected);
});

test("keeps a calendar date in a zone west of UTC", () => {
  expect(buildEstateTime("America/Sao_Paulo").formatDate("2027-03-31")).toBe("31 Mar");
});

test.each([
  ["2027-01-09T13:04:30Z", "Just now"],
  ["2027-01-09T12:40:00Z", "25 min ago"],
  ["2027-01-09T10:05:00Z", "3 h ago"],
  ["2027-01-08T10:00:00Z", "Yesterday"],
  ["2027-01-07T10:00:00Z", "2 days ago"],
  ["2026-12-20T10:00:00Z", "20 Dec 2026"],
])("formats the age of %s", (instant, expected) => {
  expect(buildEstateTime().formatAge(instant)).toBe(expected);
});

test.each([
  [300_000, "5:00"],
  [1, "0:01"],
  [-500, "0:00"],
])("formats a countdown of %i ms", (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
