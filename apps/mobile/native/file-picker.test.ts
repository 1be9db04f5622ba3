import { getDocumentAsync } from "expo-document-picker";

import { filePicker } from "./file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("returns null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.chooseFile()).toBeNull();
});

test("gives a file without a MIME type the one that Android needs to upload it", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///roster", name: "roster", lastModified: 0 }],
  });

  expect(await filePicker.chooseFile()).toEqual({
    uri: "file:///roster",
    name: "roster",
    type: "application/octet-stream",
  });
});
