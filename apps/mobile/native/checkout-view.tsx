import { WebView } from "react-native-webview";

import type { CheckoutViewProps } from "@/lib/device-services";

export function CheckoutView({ url, returnUrl, onReturn }: CheckoutViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      startInLoadingState
      onShouldStartLoadWithRequest={(request) => {
        const isReturn = request.url.startsWith(returnUrl);
        if (isReturn) onReturn();
        return !isReturn;
      }}
    />
  );
}
