import type { AppConfiguration } from "@/providers/app-root";

import { API_PORT } from "./api-port";
import { createBrowserPushService } from "./fakes/browser-push-service";
import { FakeCheckoutView } from "./fakes/checkout-view";
import { fakeCrashReporter } from "./fakes/crash-reporter";
import { FakeDateTimePicker } from "./fakes/date-time-picker";
import { fakeFilePicker, fakePhotoPicker } from "./fakes/pickers";
import { fakeQrScanner } from "./fakes/qr-scanner";
import { fakeSharing } from "./fakes/sharing";
import { fakeTokenStorage } from "./fakes/token-storage";

// The end-to-end tests point one exported preview at their own API.
const apiUrl = localStorage.getItem("api-url") ?? `http://127.0.0.1:${API_PORT}`;

export const configuration: AppConfiguration = {
  apiUrl,
  deviceServices: {
    tokenStorage: fakeTokenStorage,
    qrScanner: fakeQrScanner,
    DateTimePicker: FakeDateTimePicker,
    CheckoutView: FakeCheckoutView,
    photoPicker: fakePhotoPicker,
    filePicker: fakeFilePicker,
    fileCache: { deleteFiles: () => Promise.resolve() },
    sharing: fakeSharing,
    pushService: createBrowserPushService(apiUrl),
    crashReporter: fakeCrashReporter,
  },
};
