import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { QrScanner, QrScannerViewProps } from "@/lib/device-services";

function ScannerView({ isTorchOn, onScan }: QrScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
