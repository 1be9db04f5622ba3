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

export interface CheckoutViewProps {
  url: string;
  returnUrl: string;
  /** Called once, when the checkout navigates to an address that starts with `returnUrl`. */
  onReturn: () => void;
}

export interface Sharing {
  shareText: (message: string) => Promise<void>;
  shareViewImage: (viewRef: RefObject<View | null>) => Promise<void>;
  shareFile: (fileName: string, mimeType: string, content: ArrayBuffer) => Promise<void>;
}

/** A file on the phone, in the form that FormData uploads. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Each function resolves to compressed photos, or to none when the user cancels. */
export interface PhotoPicker {
  takePhoto: () => Promise<LocalFile[] | "denied">;
  choosePhotos: (maxCount: number) => Promise<LocalFile[]>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  chooseFile: () => Promise<LocalFile | null>;
}

export interface FileCache {
  /** Deletes the app's copies of picked photos, picked files and shared exports. */
  deleteFiles: () => Promise<void>;
}

/** A press on a push, or on one of its buttons. */
export interface PushResponse {
  action: "open" | "approve" | "decline";
  /** The `data` that the server passed to its PushSender. */
  data: unknown;
}

export interface PushService {
  /** Shows the system's dialog if it may, and resolves to whether pushes are allowed. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** Resolves to `ios:<APNs token>` or `android:<FCM token>`. */
  getToken: () => Promise<string>;
  /** Also reports the response that started the app. Returns a function that unsubscribes. */
  subscribeToResponses: (onResponse: (response: PushResponse) => void) => () => void;
  /** Invalidates the token and removes the pushes that the phone shows. */
  unregisterDevice: () => Promise<void>;
}

export interface CrashReporter {
  /** Reports the type and the stack of `error`, and never its message. */
  recordError: (error: Error) => void;
}

/** The phone's capabilities. The entry point chooses the implementations. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  qrScanner: QrScanner;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CheckoutView: ComponentType<CheckoutViewProps>;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  fileCache: FileCache;
  sharing: Sharing;
  pushService: PushService;
  crashReporter: CrashReporter;
}
