import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Makes queries pause while the server is unreachable, and refetch on reconnect and foreground. */
export function monitorConnectivity(apiUrl: string): void {
  // By default NetInfo probes a Google address, which says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: (response) => {
      onlineManager.setOnline(response.ok);
      return Promise.resolve(response.ok);
    },
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Only a probe sets the app online. Each native event, such as a change of signal strength,
      // replaces a failed probe's `false` with `null` on iOS, and with the system's value on Android.
      if (isConnected === false || isInternetReachable === false) setOnline(false);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports no network change to an app in the background.
      if (state === "active") void NetInfo.refresh();
      setFocused(state === "active");
    });
    return () => subscription.remove();
  });
}
