import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "./photo-picker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const launchLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);
const manipulate = ImageManipulator.manipulate as jest.Mock;
const resize = jest.fn();
const release = jest.fn();

/** Makes the picker return `photoCount` photos of this size, and report their size as 0. */
function mockPhotos(width: number, height: number, photoCount = 1): void {
  const asset = { uri: "file:///photo.heic", width: 0, height: 0 };
  const image = { width, height, release, saveAsync: async () => ({ uri: "file:///small.jpg" }) };
  launchLibrary.mockResolvedValue({ canceled: false, assets: Array(photoCount).fill(asset) });
  manipulate.mockReturnValue({ resize, release, renderAsync: async () => image });
}

test("returns a chosen photo as a JPEG", async () => {
  mockPhotos(800, 600);

  expect(await photoPicker.choosePhotos(1)).toEqual([
    { uri: "file:///small.jpg", name: "photo.jpg", type: "image/jpeg" },
  ]);
});

test.each([
  [1600, 1200, []],
  [1601, 1200, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
])("limits the longer edge of a %i by %i photo", async (width, height, expectedCalls) => {
  mockPhotos(width, height);

  await photoPicker.choosePhotos(1);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test("releases one photo's memory before it decodes the next", async () => {
  mockPhotos(3000, 4000, 2);

  await photoPicker.choosePhotos(2);

  const [, secondDecodeOrder] = manipulate.mock.invocationCallOrder;
  expect(release.mock.invocationCallOrder[0]).toBeLessThan(Number(secondDecodeOrder));
});

test("returns no files when the picker is cancelled", async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.choosePhotos(3)).toEqual([]);
});

test("reports a denied camera", async () => {
  expect(await photoPicker.takePhoto()).toBe("denied");
});
