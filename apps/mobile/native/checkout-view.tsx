import { openURL } from "expo-linking";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WebView } from "react-native-webview";

import { EmptyState } from "@/components/ui/empty-state";
import { CardsSkeleton } from "@/components/ui/skeleton";
import type { CheckoutViewProps } from "@/lib/device-services";
import { presentToast } from "@/stores/toast-store";

const PAGE_URL_PATTERN = /^(https?|about|data|blob):/i;
const ANDROID_INTENT_PATTERN = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/;

/** Converts Chrome's `intent:` syntax, which `openURL` cannot parse, to the app's own scheme. */
function convertIntentUrl(url: string): string {
  return url.replace(ANDROID_INTENT_PATTERN, "$2:$1");
}

export function CheckoutView({ url, returnUrl, onReturn }: CheckoutViewProps) {
  const { t } = useTranslation();
  const [loadCount, setLoadCount] = useState(0);
  // `reload` does nothing after a failed first load or a killed renderer, so the view remounts.
  const restartPage = () => setLoadCount((count) => count + 1);

  const hasReturned = useRef(false);

  function reportReturn(): void {
    if (!hasReturned.current) onReturn();
    hasReturned.current = true;
  }

  function handleNavigation(request: { url: string }): boolean {
    if (request.url.startsWith(returnUrl)) {
      reportReturn();
      return false;
    }
    if (PAGE_URL_PATTERN.test(request.url)) return true;
    openURL(convertIntentUrl(request.url)).catch(() =>
      presentToast({ tone: "danger", message: t("checkout.appMissing") }),
    );
    return false;
  }

  return (
    <WebView
      key={loadCount}
      source={{ uri: url }}
      // The provider's cookies can hold a saved card, which the phone's next user must not get.
      incognito
      // The default list sends other schemes through canOpenURL, which rejects undeclared apps.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android skips the callback above for a POST, and ignores an answer that takes over 250 ms.
      onLoadStart={({ nativeEvent }) => {
        if (nativeEvent.url.startsWith(returnUrl)) reportReturn();
      }}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
      startInLoadingState
      renderLoading={() => (
        <View className="absolute inset-0 bg-background px-5">
          <CardsSkeleton heights={[320]} />
        </View>
      )}
      renderError={() => (
        <View className="absolute inset-0 bg-background">
          <EmptyState
            illustration="antenna"
            title={t("checkout.loadFailedTitle")}
            description={t("checkout.loadFailedDescription")}
            actionLabel={t("common.retry")}
            onAction={restartPage}
          />
        </View>
      )}
    />
  );
}
