import { act } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { endSession, useSessionStore } from "@/stores/session-store";
import { createFakeDeviceServices } from "@/testing/device-services";
import { renderRoute } from "@/testing/render-route";

test("deletes cached photos and exports at sign-out", async () => {
  const deviceServices = createFakeDeviceServices();
  await renderRoute("/account-status", { status: "pending" }, deviceServices);

  await act(() => endSession(deviceServices.tokenStorage));

  expect(deviceServices.fileCache.deleteFiles).toHaveBeenCalledTimes(1);
});

test("applies the chosen theme to native dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderRoute("/account-status", { status: "pending" });

  await act(async () => useSessionStore.setState({ themePreference: "dark" }));

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});
