import AsyncStorage from "@react-native-async-storage/async-storage";

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the JSON value of each of `keys` that exists, in order. */
export async function readStoredValues<Value>(keys: string[]): Promise<Value[]> {
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.flatMap(([, json]) => (json ? [JSON.parse(json) as Value] : []));
}

export async function readStoredValue<Value>(key: string): Promise<Value | undefined> {
  return (await readStoredValues<Value>([key]))[0];
}
