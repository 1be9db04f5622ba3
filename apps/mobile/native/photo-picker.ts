import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { LocalFile, PhotoPicker } from "@/lib/device-services";

// A JPEG of this size and quality is far below the server's limit of 5 MB.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

async function compressPhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: result.uri, name: "photo.jpg", type: "image/jpeg" };
}

function compressPhotos(result: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all((result.assets ?? []).map(compressPhoto));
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
