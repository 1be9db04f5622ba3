import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/count-badge";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { ConversationSummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { PeerAvatar } from "./peer-avatar";

export function ConversationRow({ conversation }: { conversation: ConversationSummary }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const { peer, lastMessage, unreadCount } = conversation;
  const body = lastMessage.isRemoved ? t("conversations.removed") : lastMessage.body;
  return (
    <ListRow
      leading={<PeerAvatar peer={peer} />}
      title={peer.name}
      subtitle={joinDetails(
        peer.unitLabel ?? t(`roles.${peer.role}`),
        estateTime.formatAge(lastMessage.createdAt),
      )}
      trailing={
        unreadCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={t("conversations.unread", { count: unreadCount })}
          >
            <CountBadge count={unreadCount} />
          </View>
        )
      }
      onPress={() => router.push(`/conversations/with/${peer.id}`)}
    >
      <Text variant={unreadCount > 0 ? "emphasis" : "body"} numberOfLines={1}>
        {lastMessage.authorId === peer.id ? body : t("conversations.ownPreview", { body })}
      </Text>
    </ListRow>
  );
}
