import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useEstateTime } from "@/hooks/use-estate-time";
import { joinDetails } from "@/lib/text-format";

import type { ThreadMessage } from "./thread-message";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

interface MessageBubbleProps {
  message: ThreadMessage;
  createdAt: string;
}

export function MessageBubble({ message, createdAt }: MessageBubbleProps) {
  const { t } = useTranslation();
  const time = useEstateTime().formatTime(createdAt);

  if (message.kind === "system") {
    return (
      <Text variant="secondary" className="px-4 text-center">
        {joinDetails(message.body, time)}
      </Text>
    );
  }

  const isOwn = message.kind === "own";
  return (
    <View className={`items-center ${isOwn ? "flex-row-reverse" : "flex-row"}`}>
      <View
        className={`max-w-[82%] gap-0.5 rounded-card px-3.5 py-2.5 ${isOwn ? "bg-accent-tint" : "bg-surface"}`}
      >
        {message.authorLabel ? (
          <Text variant="label" color="accent-text">
            {message.authorLabel}
          </Text>
        ) : null}
        <Text color="foreground" selectable>
          {message.body}
        </Text>
        <Text variant="caption">{joinDetails(time, message.note)}</Text>
      </View>
      {message.onOpenActions && (
        <IconButton
          icon="more-horiz"
          variant="plain"
          label={t("thread.actions", { message: joinDetails(message.authorLabel, time) })}
          onPress={message.onOpenActions}
        />
      )}
    </View>
  );
}
