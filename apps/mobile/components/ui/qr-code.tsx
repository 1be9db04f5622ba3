import { View } from "react-native";
// Pinned to 6.3.1: newer releases bundle a CSS parser for SVG logos, which this app does not use.
import QrCodeSvg from "react-native-qrcode-svg";

const SYMBOL_SIZE = 164;
// Four modules of the 25-module symbol that a QR token needs.
const QUIET_ZONE_SIZE = 27;

/** Black on white in both themes, because scanners need that contrast. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card bg-fill-foreground"
      style={{ padding: QUIET_ZONE_SIZE }}
    >
      <QrCodeSvg value={value} size={SYMBOL_SIZE} />
    </View>
  );
}
