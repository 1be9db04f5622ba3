import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

test("shares text through the system share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText("Gate code: 004217");

  expect(Share.share).toHaveBeenCalledWith({ message: "Gate code: 004217" });
});

test.each(["/cache/invite.png", "file:///cache/invite.png"])(
  "shares the capture at %s as a file URI",
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    await sharing.shareViewImage({ current: null });

    expect(shareAsync).toHaveBeenCalledWith("file:///cache/invite.png", {
      mimeType: "image/png",
      UTI: "public.png",
    });
  },
);
