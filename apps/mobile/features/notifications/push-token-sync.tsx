import { useEffect } from "react";

import { useDeviceServices } from "@/hooks/use-device-services";
import { useSessionStore } from "@/stores/session-store";

import { usePushTokenSync } from "./push-queries";

/** Registers this phone for the user's pushes until they sign out. */
export function PushTokenSync() {
  const { pushService, crashReporter } = useDeviceServices();
  usePushTokenSync();

  // A sign-out without a connection leaves the token on the server, so the phone revokes it too.
  useEffect(
    () =>
      useSessionStore.subscribe(({ isSignedIn }) => {
        if (!isSignedIn) pushService.unregisterDevice().catch(crashReporter.recordError);
      }),
    [pushService, crashReporter],
  );

  return null;
}
