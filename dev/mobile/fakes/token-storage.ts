import AsyncStorage from "@react-native-async-storage/async-storage";

import type { TokenStorage } from "@/lib/device-services";

const TOKEN_KEY = "session-token";

export const fakeTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
