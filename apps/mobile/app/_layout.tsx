import { router, Stack } from "expo-router";
import { getFocusedRouteNameFromRoute, type Route } from "expo-router/react-navigation";
import { Fragment, useEffect, useRef } from "react";

import { SessionMonitor } from "@/features/auth/session-monitor";
import { StaffAlertOverlay } from "@/features/emergency-alerts/staff-alert-overlay";
import { EntryRequestMonitor } from "@/features/entry-requests/entry-request-monitor";
import { NotificationMonitor } from "@/features/notifications/notification-monitor";
import { PushTokenSync } from "@/features/notifications/push-token-sync";
import { CurrentUserProvider } from "@/providers/current-user-provider";
import { getRouteAnimation } from "@/providers/signed-in-stack";
import { selectAccessScope, useSessionStore } from "@/stores/session-store";

const ROLES = ["resident", "guard", "manager", "worker"] as const;

/** A screen of another group opens by pushing that group, which then needs its animation. */
function getGroupOptions({ route }: { route: Partial<Route<string>> }) {
  return { animation: getRouteAnimation(getFocusedRouteNameFromRoute(route) ?? "(tabs)") };
}

export default function RootLayout() {
  const { isSignedIn, user } = useSessionStore();
  const accessScope = useSessionStore(selectAccessScope);
  const isVerified = user?.status === "verified";
  const previousScope = useRef(accessScope);

  useEffect(() => {
    if (previousScope.current !== accessScope) router.dismissTo("/");
    previousScope.current = accessScope;
  }, [accessScope]);

  return (
    // Query hooks keep the cache that they mounted with, so each scope mounts its own screens.
    <Fragment key={accessScope}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" options={{ animation: "none" }} />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/sign-in" options={{ animation: "fade" }} />
          <Stack.Screen name="(auth)/verify-code" />
        </Stack.Protected>
        <Stack.Protected
          guard={isSignedIn && (!user || user.status === "rejected" || user.status === "removed")}
        >
          <Stack.Screen name="(auth)/register" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        {ROLES.map((role) => (
          <Stack.Protected key={role} guard={isVerified && user.role === role}>
            <Stack.Screen name={`(${role})`} options={getGroupOptions} />
          </Stack.Protected>
        ))}
        <Stack.Protected guard={isVerified}>
          <Stack.Screen name="(shared)" options={getGroupOptions} />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <SessionMonitor />}
      {user && <PushTokenSync />}
      {isVerified && (
        <CurrentUserProvider>
          <NotificationMonitor />
          {(user.role === "resident" || user.role === "guard") && <EntryRequestMonitor />}
          <StaffAlertOverlay />
        </CurrentUserProvider>
      )}
    </Fragment>
  );
}
