import { File } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { fileCache } from "./file-cache";
import { sharing } from "./sharing";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({}));

test("deletes a file that was shared", async () => {
  await sharing.shareFile("debtors.csv", "text/csv", new ArrayBuffer(1));
  const file = new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
  expect(file.exists).toBe(true);

  await fileCache.deleteFiles();

  expect(file.exists).toBe(false);
});

test("deletes the cached thumbnails", async () => {
  await fileCache.deleteFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
