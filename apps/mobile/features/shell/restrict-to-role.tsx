import { Redirect } from "expo-router";
import type { ComponentType } from "react";

import { useCurrentUser } from "@/hooks/use-current-user";
import type { Role } from "@/lib/api/types";

/** Limits a screen of the shared route group to `role`. A link sends other roles to their start. */
export function restrictToRole(role: Role, Screen: ComponentType): ComponentType {
  return function RestrictedScreen() {
    return useCurrentUser().role === role ? <Screen /> : <Redirect href="/" />;
  };
}
