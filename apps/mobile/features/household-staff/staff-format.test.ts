import { formatHours, formatWeekdays } from "./staff-format";

test.each([
  [[1, 2, 3, 4, 5, 6, 7], "Every day"],
  [[1, 2, 3], "Mon to Wed"],
  [[6, 7], "Sat, Sun"],
  [[1, 3, 5], "Mon, Wed, Fri"],
])("formats weekdays %j as %s", (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test("marks hours that cross midnight", () => {
  expect(formatHours({ startTime: "22:00", endTime: "06:00" })).toBe("22:00 to 06:00 next day");
});
