import { createContext, use } from "react";

import type { CurrentUserResponse } from "@/lib/api/types";

export const CurrentUserContext = createContext<CurrentUserResponse | null>(null);

export function useCurrentUser(): CurrentUserResponse {
  const user = use(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser requires CurrentUserProvider");
  return user;
}
