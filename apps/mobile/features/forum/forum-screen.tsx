import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button, ButtonRow } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";

import { TopicList } from "./topic-list";

function ManagerActions() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t("forum.announce")}
        icon="campaign"
        onPress={() => router.push("/announcements/new")}
      />
      <Button
        label={t("polls.formTitle")}
        icon="poll"
        variant="secondary"
        onPress={() => router.push("/polls/new")}
      />
    </ButtonRow>
  );
}

/** The manager's forum. Residents reach the same list through the Community tab. */
export function ForumScreen() {
  const { t } = useTranslation();
  const moderationButton = (
    <IconButton
      icon="outlined-flag"
      label={t("moderation.title")}
      onPress={() => router.push("/moderation")}
    />
  );
  return (
    <Screen header={<StackHeader title={t("forum.title")} trailing={moderationButton} />}>
      <TopicList header={<ManagerActions />} />
    </Screen>
  );
}
