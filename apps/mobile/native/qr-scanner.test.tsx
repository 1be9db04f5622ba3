import { fireEvent, render, screen } from "@testing-library/react-native";

import { qrScanner } from "./qr-scanner";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: {
    requestCameraPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: false }),
  },
}));

test("reports a permanently denied permission", async () => {
  expect(await qrScanner.requestPermission()).toBe(false);
});

test("passes on the content of a scanned code", () => {
  const onScan = jest.fn();
  render(<qrScanner.ScannerView isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "content" });

  expect(onScan).toHaveBeenCalledWith("content");
});

test("switches the torch on", () => {
  render(<qrScanner.ScannerView isTorchOn onScan={jest.fn()} />);

  expect(screen.root).toHaveProp("enableTorch", true);
});
