import { View } from "react-native";

import type { DeviceServices } from "@/lib/device-services";

/** Each fake view exposes its props, so a test can call `fireEvent(view, "scan", content)`. */
export function createFakeDeviceServices(): DeviceServices {
  return {
    tokenStorage: {
      readToken: jest.fn().mockResolvedValue("token"),
      writeToken: jest.fn().mockResolvedValue(undefined),
      deleteToken: jest.fn().mockResolvedValue(undefined),
    },
    qrScanner: {
      requestPermission: jest.fn().mockResolvedValue(true),
      ScannerView: (props) => <View testID="scanner" {...props} />,
    },
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    CheckoutView: (props) => <View testID="checkout" {...props} />,
    photoPicker: {
      takePhoto: jest.fn().mockResolvedValue([]),
      choosePhotos: jest.fn().mockResolvedValue([]),
    },
    filePicker: { chooseFile: jest.fn().mockResolvedValue(null) },
    fileCache: { deleteFiles: jest.fn().mockResolvedValue(undefined) },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareViewImage: jest.fn().mockResolvedValue(undefined),
    },
    pushService: {
      requestPermission: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      getToken: jest.fn().mockRejectedValue(new Error("the test has not set a push token")),
      subscribeToResponses: jest.fn().mockReturnValue(jest.fn()),
      unregisterDevice: jest.fn().mockResolvedValue(undefined),
    },
    crashReporter: { recordError: jest.fn() },
  };
}
