import { screen } from "@testing-library/react-native";

import { createFakeDeviceServices } from "@/testing/device-services";
import { buildInvite, NOW } from "@/testing/factories";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

test("shares a message with the passcode, absolute times and link", async () => {
  mockResponse("get", "/invites/invite-1", buildInvite());
  const deviceServices = createFakeDeviceServices();
  const user = await renderRoute("/invites/invite-1", { role: "resident" }, deviceServices);

  await user.press(await screen.findByRole("button", { name: "Share pass" }));
  await user.press(await screen.findByText("The passcode and a link"));

  expect(deviceServices.sharing.shareText).toHaveBeenCalledWith(
    "Ada Okafor invites you to Palm Grove Estate.\nGate code: 004217\n" +
      "Valid 9 Jan, 14:05 to 18:05\nhttps://gate.example.com/p/aaaaaaaaaaaaaaaaaaaaa",
  );
});

test("the ticket, which is shared as an image, has absolute dates", async () => {
  mockResponse("get", "/invites/invite-1", buildInvite({ validTo: "2027-01-10T07:00:00Z" }));

  await renderRoute("/invites/invite-1", { role: "resident" });

  expect(await screen.findByText("9 Jan, 14:05 to 10 Jan, 08:00")).toBeOnTheScreen();
});

test("asks the host to share when the SMS limit was reached", async () => {
  mockResponse("get", "/invites/invite-1", buildInvite({ smsStatus: "limitReached" }));

  await renderRoute("/invites/invite-1", { role: "resident" });

  expect(await screen.findByText(/Share this pass yourself/)).toBeOnTheScreen();
});

test("shows a stale active invite as expired once its window has ended", async () => {
  mockResponse("get", "/invites/invite-1", buildInvite({ status: "active", validTo: NOW }));

  await renderRoute("/invites/invite-1", { role: "resident" });

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

test("a past invite opens the form with its guest", async () => {
  mockResponse("get", "/invites/invite-1", buildInvite({ status: "used", plate: "LND 123 AB" }));
  const user = await renderRoute("/invites/invite-1", { role: "resident" });

  await user.press(await screen.findByLabelText("Invite again"));

  expect(await screen.findByLabelText("Guest's name")).toHaveDisplayValue("Chidi Eze");
  expect(screen.getByLabelText("Vehicle plate (optional)")).toHaveDisplayValue("LND 123 AB");
});
