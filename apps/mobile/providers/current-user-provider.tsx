import type { PropsWithChildren } from "react";

import { CurrentUserContext } from "@/hooks/use-current-user";
import { useSessionStore } from "@/stores/session-store";

/** Renders its children only while a user is registered. */
export function CurrentUserProvider({ children }: PropsWithChildren) {
  const user = useSessionStore((state) => state.user);
  if (!user) return null;
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}
