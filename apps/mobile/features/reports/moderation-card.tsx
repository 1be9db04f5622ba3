import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { AuthorRow } from "@/features/forum/author-row";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useEstateTime } from "@/hooks/use-estate-time";
import type { ModerationItemResponse } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

import { useRestoreContentMutation } from "./queries";
import { RemovalConfirmation } from "./removal-confirmation";

function ReasonList({ item }: { item: ModerationItemResponse }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="overline">
          {t("moderation.reportCount", { count: item.reasons.length })}
        </Text>
        {item.topicId !== null && (
          <Touchable
            onPress={() => router.push(`/topics/${item.topicId}`)}
            className="-my-2 min-h-11 justify-center"
          >
            <Text variant="label" color="accent-text">
              {t("moderation.openTopic")}
            </Text>
          </Touchable>
        )}
      </View>
      {item.reasons.map((reason, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Icon name="flag" size={20} color="danger" />
          <Text className="flex-1">{reason || t("moderation.erasedReason")}</Text>
        </View>
      ))}
    </View>
  );
}

export function ModerationCard({ item }: { item: ModerationItemResponse }) {
  const { t } = useTranslation();
  const postAge = useEstateTime().formatAge(item.postedAt);
  const removal = useDisclosure();
  const restoreMutation = useRestoreContentMutation();
  const target = { targetType: item.targetType, targetId: item.targetId };

  return (
    <Card>
      <Touchable
        accessibilityHint={t("moderation.openAuthor", { name: item.authorName })}
        onPress={() => router.push(`/users/${item.authorId}`)}
      >
        <AuthorRow
          name={item.authorName}
          details={joinDetails(t(`moderation.targetTypes.${item.targetType}`), postAge)}
        >
          {item.hidden && <StatusPill label={t("moderation.hidden")} tone="danger" />}
        </AuthorRow>
      </Touchable>
      <View className="gap-0.5 rounded-input bg-surface-raised p-3">
        {item.title !== null && <Text variant="rowTitle">{item.title}</Text>}
        {item.body !== "" && <Text color="foreground">{item.body}</Text>}
      </View>
      <ReasonList item={item} />
      <ButtonRow>
        <Button
          label={t(item.hidden ? "moderation.restore" : "moderation.keep")}
          variant="secondary"
          size="small"
          isBusy={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate(target)}
        />
        <Button
          label={t("moderation.remove")}
          variant="danger"
          size="small"
          onPress={removal.open}
        />
      </ButtonRow>
      {removal.isOpen && (
        <Sheet title={t("moderation.removeTitle")} onClose={removal.close}>
          <RemovalConfirmation
            target={target}
            authorName={item.authorName}
            onSuccess={removal.close}
            onClose={removal.close}
          />
        </Sheet>
      )}
    </Card>
  );
}
