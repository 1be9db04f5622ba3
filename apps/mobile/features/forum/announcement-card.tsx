import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { TopicResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { formatPreview } from "./post";

interface AnnouncementCardProps {
  announcement: Pick<TopicResponse, "id" | "title" | "body" | "createdAt">;
}

/** The latest announcement on the resident's Home. */
export function AnnouncementCard({ announcement }: AnnouncementCardProps) {
  const { t } = useTranslation();
  const age = useEstateTime().formatAge(announcement.createdAt);
  return (
    <Touchable
      onPress={() => router.push(`/topics/${announcement.id}`)}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="overline">{joinDetails(t("forum.kinds.announcement"), age)}</Text>
        <Text variant="rowTitle">{announcement.title}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {formatPreview(announcement.body)}
        </Text>
      </View>
      <Illustration name="announcement" size={56} />
    </Touchable>
  );
}
