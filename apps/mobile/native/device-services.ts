import type { DeviceServices } from "@/lib/device-services";

import { CheckoutView } from "./checkout-view";
import { crashReporter } from "./crash-reporter";
import { DateTimePicker } from "./date-time-picker";
import { fileCache } from "./file-cache";
import { filePicker } from "./file-picker";
import { photoPicker } from "./photo-picker";
import { pushService } from "./push-service";
import { qrScanner } from "./qr-scanner";
import { sharing } from "./sharing";
import { tokenStorage } from "./token-storage";

export const nativeDeviceServices: DeviceServices = {
  tokenStorage,
  qrScanner,
  DateTimePicker,
  CheckoutView,
  photoPicker,
  filePicker,
  fileCache,
  sharing,
  pushService,
  crashReporter,
};
