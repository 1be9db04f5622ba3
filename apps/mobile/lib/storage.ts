import AsyncStorage from "@react-native-async-storage/async-storage";

/** Prefix of the AsyncStorage keys that are erased at sign-out, suspension and a change of unit. */
export const ACCOUNT_KEY_PREFIX = "account:";

export async function eraseAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
}
