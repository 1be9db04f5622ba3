import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";

import { DateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };

function confirmDialog(value: Date): void {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } };
  act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, value));
}

beforeEach(() => {
  render(
    <DateTimePicker
      title="From"
      mode="datetime"
      value={new Date(0)}
      timeZone="Africa/Lagos"
      {...handlers}
    />,
  );
  confirmDialog(new Date("2027-01-12T13:05Z"));
});

test("opens the time dialog on the date that was picked", () => {
  expect(openDialog).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mode: "time",
      value: new Date("2027-01-12T13:05Z"),
      timeZoneName: "Africa/Lagos",
    }),
  );
});

test("confirms only the result of the time dialog", () => {
  confirmDialog(new Date("2027-01-12T08:00Z"));

  expect(handlers.onConfirm.mock.calls).toEqual([[new Date("2027-01-12T08:00Z")]]);
});

test("closes the open dialog when it unmounts", () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith("time");
});

test("dismisses when a dialog fails to open", () => {
  openDialog.mock.lastCall?.[0].onError?.(new Error("E_NO_ACTIVITY"));

  expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
});

test("dismisses when the time dialog is cancelled", () => {
  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
});
