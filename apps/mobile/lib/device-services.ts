import type { ComponentType, RefObject } from "react";
import type { View } from "react-native";

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface QrScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code. */
  onScan: (content: string) => void;
}

export interface QrScanner {
  /** Resolves to whether the app may use the camera. */
  requestPermission: () => Promise<boolean>;
  ScannerView: ComponentType<QrScannerViewProps>;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time" | "datetime";
  value: Date;
  timeZone: string;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface Sharing {
  shareText: (message: string) => Promise<void>;
  shareViewImage: (viewRef: RefObject<View | null>) => Promise<void>;
}

export interface CrashReporter {
  recordError: (error: Error) => void;
}

/** The phone's capabilities. The entry point chooses the implementations. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  qrScanner: QrScanner;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sharing: Sharing;
  crashReporter: CrashReporter;
}
