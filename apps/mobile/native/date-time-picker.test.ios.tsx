import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDeviceServices } from "@/testing/device-services";
import { renderRoute } from "@/testing/render-route";

import { DateTimePicker } from "./date-time-picker";

test("applies the spinner's value when Done is pressed", async () => {
  const user = await renderRoute(
    "/invites/new",
    { role: "resident" },
    { ...createFakeDeviceServices(), DateTimePicker },
  );
  await user.press(screen.getByLabelText(/^From/));

  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    "valueChange",
    {},
    new Date("2027-01-12T08:00Z"),
  );
  await user.press(screen.getByRole("button", { name: "Done" }));

  expect(screen.getByLabelText("From: 12 Jan, 09:00")).toBeOnTheScreen();
});
