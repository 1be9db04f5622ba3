import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import type { GateCheckResponse } from "@/lib/api/types";
import { useDeviceStore } from "@/stores/device-store";
import { createFakeDeviceServices } from "@/testing/device-services";
import { buildInvite } from "@/testing/factories";
import { renderCachedGate, typePasscode } from "@/testing/gate";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const QR_TOKEN = "a".repeat(21);

function mockCheck(fields: Partial<GateCheckResponse> = {}): jest.Mock {
  return mockResponse("post", "/gate/checks", {
    result: "valid",
    invite: buildInvite(),
    insideSince: null,
    lockSeconds: null,
    ...fields,
  });
}

test("checks the passcode, with its leading zeros, on the sixth digit", async () => {
  const onRequest = mockCheck();

  await typePasscode(await renderRoute("/gate", { role: "guard" }));
  await screen.findByText("Valid pass");

  expect(onRequest.mock.calls).toEqual([[{ code: "004217" }]]);
});

test("warns that the visitor is already inside", async () => {
  mockCheck({ insideSince: "2027-01-09T08:14:00Z" });

  await typePasscode(await renderRoute("/gate", { role: "guard" }));

  expect(await screen.findByText("Already inside since 09:14")).toBeOnTheScreen();
});

test("shows an early guest when the invite starts", async () => {
  mockCheck({ result: "notYetValid", invite: buildInvite({ validFrom: "2027-01-10T07:00:00Z" }) });

  await typePasscode(await renderRoute("/gate", { role: "guard" }));

  expect(await screen.findByText("Tomorrow, 08:00")).toBeOnTheScreen();
});

test("a rejected result opens the entry request form with the visitor", async () => {
  mockCheck({ result: "expired" });
  const user = await renderRoute("/gate", { role: "guard" });
  await typePasscode(user);

  await user.press(await screen.findByLabelText("Ask the resident instead"));

  expect(await screen.findByLabelText("Visitor's name")).toHaveDisplayValue("Chidi Eze");
  expect(screen.getByLabelText("Unit: B12")).toBeOnTheScreen();
});

test("keeps the keypad locked, with a countdown, after a restart", async () => {
  mockCheck({ result: "notFound", invite: null, lockSeconds: 300 });
  await typePasscode(await renderRoute("/gate", { role: "guard" }));
  await screen.findByText("Pass not found");
  screen.unmount();
  const storedState = await AsyncStorage.getItem("device");
  useDeviceStore.setState(useDeviceStore.getInitialState());
  await AsyncStorage.setItem("device", String(storedState));

  await renderRoute("/gate", { role: "guard" });

  expect(screen.getByText(/The keypad unlocks in (5:00|4:\d\d)/)).toBeOnTheScreen();
  expect(screen.getByLabelText("1")).toBeDisabled();
  expect(screen.getByLabelText("Scan a pass")).toBeEnabled();
});

test("offers the phone's settings when the camera is denied", async () => {
  const deviceServices = createFakeDeviceServices();
  jest.mocked(deviceServices.qrScanner.requestPermission).mockResolvedValue(false);
  const user = await renderRoute("/gate", { role: "guard" }, deviceServices);

  await user.press(screen.getByLabelText("Scan a pass"));

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("sends one check for five scanner callbacks", async () => {
  const onRequest = mockCheck();
  await renderRoute("/scanner", { role: "guard" });

  for (let frame = 0; frame < 5; frame++)
    fireEvent(screen.getByTestId("scanner"), "scan", QR_TOKEN);
  await screen.findByText("Valid pass");

  expect(onRequest).toHaveBeenCalledTimes(1);
});

test("scans again after the result is closed", async () => {
  const onRequest = mockCheck();
  const user = await renderRoute("/scanner", { role: "guard" });
  fireEvent(screen.getByTestId("scanner"), "scan", QR_TOKEN);
  await user.press(await screen.findByRole("button", { name: "Not entering" }));

  fireEvent(await screen.findByTestId("scanner"), "scan", QR_TOKEN);
  await screen.findByText("Valid pass");

  expect(onRequest).toHaveBeenCalledTimes(2);
});

test("rejects a foreign QR code without a request", async () => {
  const onRequest = mockCheck();
  await renderRoute("/scanner", { role: "guard" });

  fireEvent(screen.getByTestId("scanner"), "scan", "https://example.com/menu");

  expect(await screen.findByText("Not a gate pass")).toBeOnTheScreen();
  expect(onRequest).not.toHaveBeenCalled();
});

test("the unit picker explains that the estate has no units", async () => {
  const user = await renderCachedGate({ units: [] });
  await user.press(screen.getByRole("button", { name: "Guest" }));

  await user.press(await screen.findByLabelText("Unit: Choose a unit"));

  expect(await screen.findByText("No units yet")).toBeOnTheScreen();
});
