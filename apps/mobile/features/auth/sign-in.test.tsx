import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeDeviceServices } from "@/testing/device-services";
import { buildUser } from "@/testing/factories";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

async function requestCode(user: TestUser): Promise<void> {
  await user.paste(screen.getByLabelText("Phone number or e-mail"), "0803 555 0142");
  await user.press(screen.getByRole("button", { name: "Send code" }));
}

test("stores the token when an autofilled code is accepted", async () => {
  mockResponse("post", "/auth/request-code", null);
  mockResponse("post", "/auth/verify", { token: "new-token", user: null });
  const deviceServices = createFakeDeviceServices();
  const user = await renderRoute("/sign-in", null, deviceServices);
  await requestCode(user);

  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "123456");
  await screen.findByText("Join your estate");

  expect(deviceServices.tokenStorage.writeToken).toHaveBeenCalledWith("new-token");
});

test("shows an error when the code could not be sent", async () => {
  mockApiError("post", "/auth/request-code", 503, "signInCodeNotSent");

  await requestCode(await renderRoute("/sign-in", null));

  expect(await screen.findByText("We couldn't send your code.")).toBeOnTheScreen();
});

test("offers a new code after the resend timer", async () => {
  mockResponse("post", "/auth/request-code", null);
  await requestCode(await renderRoute("/sign-in", null));
  await screen.findByText(/You can ask for a new code in/);

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
});

test("returns to sign-in when the server rejects the token", async () => {
  mockApiError("get", "/invites", 401, "unauthenticated");

  await renderRoute("/visitors", { role: "resident" });

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

test("leaves the waiting screen once the user is verified", async () => {
  await renderRoute("/account-status", { status: "pending" });

  mockResponse("get", "/me", buildUser({ status: "verified" }));

  expect(await screen.findByText("Good afternoon, Ada")).toBeOnTheScreen();
});

test("asks for confirmation before Back on the registration form signs out", async () => {
  mockResponse("post", "/auth/request-code", null);
  mockResponse("post", "/auth/verify", { token: "new-token", user: null });
  const user = await renderRoute("/sign-in", null);
  await requestCode(user);
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "123456");
  await screen.findByText("Join your estate");

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Sign out of Gatepost?")).toBeOnTheScreen();
});

test("asks for confirmation before discarding a rejected user's corrections", async () => {
  const user = await renderRoute("/account-status", { status: "rejected" });
  await user.press(screen.getByRole("button", { name: "Ask again" }));
  await user.paste(await screen.findByLabelText("Unit"), "C4");

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
});
