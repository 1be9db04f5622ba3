import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { CurrentUserResponse } from "@/lib/api/types";
import type { TokenStorage } from "@/lib/device-services";
import { eraseAccountStorage } from "@/lib/storage";
import type { ThemeName } from "@/lib/theme";

export type ThemePreference = ThemeName | "system";

interface SessionState {
  isSignedIn: boolean;
  token: string | null;
  /** Null while signed out, and between sign-in and registration. */
  user: CurrentUserResponse | null;
  /** What the user typed to sign in. */
  identifier: string;
  themePreference: ThemePreference;
}

const SIGNED_OUT: SessionState = {
  isSignedIn: false,
  token: null,
  user: null,
  identifier: "",
  themePreference: "system",
};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT, {
    name: "session",
    storage: createJSONStorage(() => AsyncStorage),
    // AsyncStorage is not encrypted, so the token goes to TokenStorage.
    partialize: (state) => ({ ...state, token: null }),
    skipHydration: true,
  }),
);

/** Identifies what the user may read. Data cached under another scope must not be shown. */
export function selectAccessScope({ user }: SessionState): string {
  return user ? [user.id, user.role, user.status, user.unitId].join(":") : "anonymous";
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  await useSessionStore.persist.rehydrate();
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  const token = useSessionStore.getState().isSignedIn ? await tokenStorage.readToken() : null;
  if (token) {
    useSessionStore.setState({ token });
  } else {
    await endSession(tokenStorage);
  }
}

export async function startSession(
  tokenStorage: TokenStorage,
  token: string,
  user: CurrentUserResponse | null,
): Promise<void> {
  await tokenStorage.writeToken(token);
  useSessionStore.setState({ isSignedIn: true, token, user });
}

export function setSessionUser(user: CurrentUserResponse): void {
  const previousScope = selectAccessScope(useSessionStore.getState());
  useSessionStore.setState({ user });
  if (selectAccessScope(useSessionStore.getState()) !== previousScope) void eraseAccountStorage();
}

export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await Promise.all([tokenStorage.deleteToken(), eraseAccountStorage()]);
}
