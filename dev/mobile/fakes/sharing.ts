import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/lib/device-services";

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = url;
  link.click();
}

/** Downloads whatever a phone would pass to its share sheet. */
export const fakeSharing: Sharing = {
  shareText: (message) =>
    Promise.resolve(downloadFile("message.txt", URL.createObjectURL(new Blob([message])))),
  shareFile: (fileName, type, content) =>
    Promise.resolve(downloadFile(fileName, URL.createObjectURL(new Blob([content], { type })))),
  shareViewImage: async (viewRef) =>
    downloadFile("image.png", await captureRef(viewRef, { result: "data-uri" })),
};
