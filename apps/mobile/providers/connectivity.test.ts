import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { API_URL } from "@/testing/mock-server";

import { monitorConnectivity } from "./connectivity";

function emitNetworkState(isConnected: boolean, isInternetReachable: boolean | null): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected, isInternetReachable } as NetInfoState);
}

beforeEach(() => {
  onlineManager.setOnline(true);
  monitorConnectivity(API_URL);
});

test.each([null, true])(
  "stays offline when a native event reports isInternetReachable=%s",
  (isInternetReachable) => {
    emitNetworkState(true, false);

    emitNetworkState(true, isInternetReachable);

    expect(onlineManager.isOnline()).toBe(false);
  },
);

test("goes online when a probe succeeds", async () => {
  emitNetworkState(false, false);

  await jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityTest?.(new Response());

  expect(onlineManager.isOnline()).toBe(true);
});

test("reads the network state again on return to the foreground", () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
