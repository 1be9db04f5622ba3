// TZDate must extend the real Date, so it loads before the timers are faked.
import "@date-fns/tz";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

import { useDeviceStore } from "@/stores/device-store";
import { useSessionStore } from "@/stores/session-store";
import { useToastStore } from "@/stores/toast-store";

import { NOW } from "./factories";
import { setFontScale } from "./font-scale";
import { mockServer } from "./mock-server";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("socket.io-client", () => {
  const { fakeSocket } = jest.requireActual("./fake-socket");
  return { io: () => fakeSocket };
});
jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// Timers are fake, so this bounds the number of polls and not the real time.
configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: "error" }));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  setFontScale(1);
  useSessionStore.setState(useSessionStore.getInitialState());
  useDeviceStore.setState(useDeviceStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => mockServer.resetHandlers());

afterAll(() => mockServer.close());
