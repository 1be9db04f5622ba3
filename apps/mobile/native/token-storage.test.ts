import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "./token-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  setItemAsync: jest.fn(),
}));

test("stores the token where backups cannot copy it", async () => {
  await tokenStorage.writeToken("token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});
