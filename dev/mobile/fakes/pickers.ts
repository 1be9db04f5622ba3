import type { FilePicker, LocalFile, PhotoPicker } from "@/lib/device-services";

import { fakeQrScanner } from "./qr-scanner";

function openFileDialog(accept: string, isMultiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple: isMultiple,
    });
    input.oncancel = () => resolve([]);
    // A File with a `uri` is a LocalFile that the browser's FormData can also send.
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) =>
          Object.assign(file, { uri: URL.createObjectURL(file) }),
        ),
      );
    input.click();
  });
}

export const fakePhotoPicker: PhotoPicker = {
  takePhoto: async () =>
    (await fakeQrScanner.requestPermission()) ? openFileDialog("image/*", false) : "denied",
  choosePhotos: (maxCount) => openFileDialog("image/*", maxCount > 1),
};

export const fakeFilePicker: FilePicker = {
  chooseFile: async () => (await openFileDialog("", false))[0] ?? null,
};
