import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "./photo-picker";

const mockResize = jest.fn();

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///small.jpg" }) }),
    }),
  },
}));

const launchLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);

test("reduces a large photo to a JPEG with a longer edge of 1600 pixels", async () => {
  launchLibrary.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///large.heic", width: 3000, height: 4000 }],
  });

  const files = await photoPicker.choosePhotos(1);

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
  expect(files).toEqual([{ uri: "file:///small.jpg", name: "photo.jpg", type: "image/jpeg" }]);
});

test("returns no files when the picker is cancelled", async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.choosePhotos(3)).toEqual([]);
});

test("reports a denied camera", async () => {
  expect(await photoPicker.takePhoto()).toBe("denied");
});
