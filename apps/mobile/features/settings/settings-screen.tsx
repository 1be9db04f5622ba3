import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileCard } from "@/components/profile-card";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { StackHeader } from "@/components/stack-header";
import { IconButton } from "@/components/ui/icon-button";
import { SignOutButton } from "@/features/auth/sign-out-button";
import { TabHeader } from "@/features/shell/tab-header";
import { useCurrentUser } from "@/hooks/use-current-user";

import {
  EstateGroup,
  HouseholdGroup,
  PreferencesGroup,
  SignInGroup,
  ThemeGroup,
} from "./settings-groups";

function SettingsBody() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ScrollBody>
      <ProfileCard user={user}>
        <IconButton
          icon="edit"
          variant="plain"
          label={t("settings.editProfile")}
          onPress={() => router.push("/settings/profile/edit")}
        />
      </ProfileCard>
      {user.role === "resident" && <HouseholdGroup />}
      <PreferencesGroup />
      <ThemeGroup />
      <SignInGroup />
      <EstateGroup />
      <View>
        <SignOutButton />
        <SignOutButton scope="signOutAll" />
      </View>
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
    <Screen header={<TabHeader title={t("settings.title")} hasSettingsButton={false} />}>
      <SettingsBody />
    </Screen>
  );
}
