import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { LocalFile, PhotoPicker } from "@/lib/device-services";

// A JPEG of this size and quality is far below the server's limit of 5 MB.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

async function compressPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports a size of 0 when the system provides none, so the size is read here.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return { uri: result.uri, name: "photo.jpg", type: "image/jpeg" };
}

/** Runs in sequence, because a decoded photo of 12 megapixels takes 48 MB until it is released. */
async function compressPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const { uri } of assets ?? []) files.push(await compressPhoto(uri));
  return files;
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () => {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    return permission.granted ? compressPhotos(await ImagePicker.launchCameraAsync()) : "denied";
  },
  // The system picker needs no permission.
  choosePhotos: async (maxCount) =>
    compressPhotos(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
};
