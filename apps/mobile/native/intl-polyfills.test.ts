import "./intl-polyfills";

import { tzOffset } from "@date-fns/tz";

test.each([
  ["Africa/Lagos", "2027-01-09", 60],
  ["Europe/London", "2027-01-09", 0],
  ["Europe/London", "2027-07-09", 60],
  ["America/Sao_Paulo", "2027-01-09", -180],
  ["Asia/Kolkata", "2027-01-09", 330],
])("the polyfill gives the offset of %s on %s", (timeZone, date, expectedMinutes) => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true);
  expect(tzOffset(timeZone, new Date(date))).toBe(expectedMinutes);
});
