import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { FileCache } from "@/lib/device-services";

export const EXPORT_DIRECTORY_NAME = "Exports";
// Expo's pickers and image manipulator copy each file into these directories of the cache.
const PICKER_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator", "DocumentPicker"];

export const fileCache: FileCache = {
  deleteFiles: async () => {
    for (const name of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    // expo-image stores a copy of each thumbnail that a form shows.
    await Image.clearDiskCache();
  },
};
