import { View } from "react-native";

import { TextField } from "@/components/ui/text-field";
import type { QrScanner, QrScannerViewProps } from "@/lib/device-services";

function FakeScannerView({ onScan }: QrScannerViewProps) {
  return (
    <View className="absolute inset-x-4 bottom-4">
      <TextField
        label="QR content"
        placeholder="Paste it and press Enter"
        onSubmitEditing={(event) => onScan(event.nativeEvent.text)}
      />
    </View>
  );
}

/** Set `camera-permission` to `denied` in localStorage to see the refusal. */
export const fakeQrScanner: QrScanner = {
  requestPermission: () => Promise.resolve(localStorage.getItem("camera-permission") !== "denied"),
  ScannerView: FakeScannerView,
};
