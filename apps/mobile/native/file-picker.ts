import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "@/lib/device-services";

export const filePicker: FilePicker = {
  // No type filter: Android's providers report a CSV file under several MIME types.
  chooseFile: async () => {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset
      ? { uri: asset.uri, name: asset.name, type: asset.mimeType ?? "application/octet-stream" }
      : null;
  },
};
