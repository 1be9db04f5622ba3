import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IllustrationName } from "@/lib/illustrations";

import { Button } from "./button";
import { Illustration } from "./illustration";
import { Text } from "./text";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  description: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyState({
  illustration,
  title,
  description,
  actionLabel,
  onAction,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-3 h-36 w-36 items-center justify-center rounded-full bg-surface">
        <Illustration name={illustration} size={88} />
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text className="mb-3 max-w-full text-center">{description}</Text>
      {actionLabel && onAction ? (
        <View className="min-w-40">
          <Button label={actionLabel} onPress={onAction} />
        </View>
      ) : null}
    </View>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t("common.noMatchesTitle")}
      description={t("common.noMatchesDescription")}
      actionLabel={t("common.showAll")}
      onAction={onClear}
    />
  );
}
