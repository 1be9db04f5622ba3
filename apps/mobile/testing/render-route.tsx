import path from "node:path";

import { screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { CurrentUserResponse } from "@/lib/api/types";
import type { DeviceServices } from "@/lib/device-services";
import { AppRoot } from "@/providers/app-root";
import { useSessionStore } from "@/stores/session-store";

import { createFakeDeviceServices } from "./device-services";
import { buildUser } from "./factories";
import { API_URL, mockResponse } from "./mock-server";

export type TestUser = ReturnType<typeof userEvent.setup>;

/** Starts the whole app at `url`. `userFields` describes who is signed in; null is signed out. */
export async function renderRoute(
  url: string,
  userFields: Partial<CurrentUserResponse> | null,
  deviceServices: DeviceServices = createFakeDeviceServices(),
): Promise<TestUser> {
  if (userFields) {
    const user = buildUser(userFields);
    useSessionStore.setState({ isSignedIn: true, user });
    mockResponse("get", "/me", user);
  }
  renderRouter(path.join(__dirname, "../app"), {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppRoot apiUrl={API_URL} deviceServices={deviceServices}>
        {children}
      </AppRoot>
    ),
  });
  await screen.findAllByRole("heading");
  return userEvent.setup();
}
