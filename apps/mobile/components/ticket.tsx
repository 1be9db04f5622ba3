import type { PropsWithChildren, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useThemeColors } from "@/hooks/use-theme";
import type { IllustrationName } from "@/lib/illustrations";

import { CopyableCode } from "./copyable-code";
import { NameText } from "./name-text";
import { AccentGradient } from "./ui/accent-gradient";
import { Illustration } from "./ui/illustration";
import { QrCode } from "./ui/qr-code";
import { Text } from "./ui/text";

function Perforation() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="-mx-3 flex-row items-center">
      <View className="h-6 w-6 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View className="h-6 w-6 rounded-full bg-background" />
    </View>
  );
}

interface TicketProps extends PropsWithChildren {
  caption: string;
  title: string;
  illustration: IllustrationName;
  /** The `DetailRow` elements under the perforation. */
  details: ReactNode;
  /** For sharing the ticket as an image. */
  ref?: Ref<View>;
}

/** The card of something that a person shows, such as an invite. */
export function Ticket({ caption, title, illustration, details, ref, children }: TicketProps) {
  const isLargeText = useIsLargeText();
  return (
    // Android would flatten the view, and a flattened view cannot be captured.
    <View ref={ref} collapsable={false} className="overflow-hidden rounded-sheet bg-surface">
      <AccentGradient className="flex-row items-center gap-3 px-5 py-4">
        <View className="flex-1">
          <Text variant="label" color="accent-foreground">
            {caption}
          </Text>
          <NameText name={title} variant="title" color="accent-foreground" />
        </View>
        {!isLargeText && <Illustration name={illustration} size={56} />}
      </AccentGradient>
      <View className="items-center px-5 pt-5">{children}</View>
      <Perforation />
      <View className="gap-2.5 px-5 pb-5 pt-2">{details}</View>
    </View>
  );
}

/** Replaces `GateCredentials` on a ticket that does not open the gate. */
export function TicketNotice({
  illustration,
  message,
}: {
  illustration: IllustrationName;
  message: string;
}) {
  return (
    <View className="items-center gap-2 py-6">
      <Illustration name={illustration} size={72} />
      <Text className="text-center">{message}</Text>
    </View>
  );
}

export function GateCredentials({ qrToken, code }: { qrToken: string; code: string }) {
  const { t } = useTranslation();
  return (
    <>
      <QrCode value={qrToken} label={t("invites.qrCode")} />
      <Text variant="overline" className="pt-4">
        {t("invites.passcode")}
      </Text>
      <CopyableCode code={code} copyLabel={t("invites.copyPasscode")} />
    </>
  );
}
