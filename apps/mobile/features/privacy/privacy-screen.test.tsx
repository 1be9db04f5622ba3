import { screen } from "@testing-library/react-native";

import { createFakeDeviceServices } from "@/testing/device-services";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

async function confirmDeletion(user: TestUser): Promise<void> {
  await user.press(screen.getByText("Delete my account"));
  await user.press(await screen.findByRole("button", { name: "Delete for good" }));
}

test("deletes the stored token after a pending user deletes their account", async () => {
  mockResponse("delete", "/me", null);
  const deviceServices = createFakeDeviceServices();

  await confirmDeletion(await renderRoute("/privacy", { status: "pending" }, deviceServices));
  await screen.findByRole("button", { name: "Send code" });

  expect(deviceServices.tokenStorage.deleteToken).toHaveBeenCalled();
});

test("tells the last manager why the deletion was refused", async () => {
  mockApiError("delete", "/me", 409, "lastManager");

  await confirmDeletion(await renderRoute("/privacy", { role: "manager" }));

  expect(await screen.findAllByText(/needs at least one active manager/)).not.toHaveLength(0);
});

test("warns a manager that a shorter limit erases visits", async () => {
  mockResponse("get", "/retention-policy", {
    entryRetentionDays: 730,
    visitorDataRetentionDays: 90,
  });
  const user = await renderRoute("/privacy", { role: "manager" });

  await user.press(await screen.findByText("Erased after 2 years"));
  await user.press(await screen.findByRole("radio", { name: "1 year" }));

  expect(screen.getByText(/Visits older than 1 year will be erased/)).toBeOnTheScreen();
});
