import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProfileCard } from "@/components/profile-card";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { RowGroup } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SignOutButton } from "@/features/auth/sign-out-button";
import { TabHeader } from "@/features/shell/tab-header";
import { useCurrentUser } from "@/hooks/use-current-user";
import { type ThemePreference, useSessionStore } from "@/stores/session-store";

const THEME_PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

function SettingsBody() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const themePreference = useSessionStore((state) => state.themePreference);
  return (
    <ScrollBody>
      <ProfileCard user={user} />
      <GroupTitle title={t("settings.theme")} />
      <SegmentedControl
        label={t("settings.theme")}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={themePreference}
        onChange={(value) => useSessionStore.setState({ themePreference: value })}
      />
      <GroupTitle title={user.estate.name} />
      <RowGroup>
        <MenuRow icon="menu-book" title={t("rules.title")} onPress={() => router.push("/rules")} />
      </RowGroup>
      <SignOutButton />
    </ScrollBody>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <SettingsBody />
    </Screen>
  );
}

export function SettingsTabScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("settings.title")} />}>
      <SettingsBody />
    </Screen>
  );
}
