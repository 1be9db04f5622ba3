import { type Href, Redirect } from "expo-router";

import type { Role } from "@/lib/api/types";
import { useSessionStore } from "@/stores/session-store";

const START_ROUTES: Record<Role, Href> = {
  resident: "/home",
  guard: "/gate",
  manager: "/overview",
  worker: "/jobs",
};

export function StartRedirect() {
  const { isSignedIn, user } = useSessionStore();
  if (!isSignedIn) return <Redirect href="/sign-in" />;
  if (!user) return <Redirect href="/register" />;
  return (
    <Redirect href={user.status === "verified" ? START_ROUTES[user.role] : "/account-status"} />
  );
}
