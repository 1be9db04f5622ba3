import { APPROVAL, buildEntryRequest } from "@/testing/entry-requests";
import { NOW } from "@/testing/factories";

import { getOutcome, getRemainingMs, hasNewOutcome, isCallable } from "./request-state";

const now = Date.parse(NOW);

test.each([
  [299, "pending"],
  [300, "timedOut"],
])("an unanswered request at %i seconds is %s", (ageSeconds, expected) => {
  expect(getOutcome(buildEntryRequest({}, ageSeconds), now)).toBe(expected);
});

test.each([
  [44, false],
  [45, true],
  [899, true],
  [900, false],
])("isCallable at %i seconds is %s", (ageSeconds, expected) => {
  expect(isCallable(buildEntryRequest({}, ageSeconds), now)).toBe(expected);
});

test("an answered request is not callable", () => {
  expect(isCallable(buildEntryRequest(APPROVAL, 60), now)).toBe(false);
});

test.each([
  [119_999, true],
  [120_000, false],
])("hasNewOutcome %i ms after the answer is %s", (elapsedMs, expected) => {
  expect(hasNewOutcome(buildEntryRequest(APPROVAL), now + elapsedMs)).toBe(expected);
});

test("the countdown does not exceed five minutes on a slow clock", () => {
  expect(getRemainingMs(buildEntryRequest(), now - 2000)).toBe(300_000);
});
