import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/lib/device-services";

import { EXPORT_DIRECTORY_NAME } from "./file-cache";

export const sharing: Sharing = {
  // expo-sharing accepts only files.
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareViewImage: async (viewRef) => {
    const location = await captureRef(viewRef, { format: "png", result: "tmpfile" });
    // On iOS the result is a path without a scheme.
    const uri = location.startsWith("/") ? `file://${location}` : location;
    await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
  },
  shareFile: async (fileName, mimeType, content) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
