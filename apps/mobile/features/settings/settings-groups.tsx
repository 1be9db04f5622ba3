import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/avatar";
import { RowGroup } from "@/components/ui/card";
import { ListRow, MenuRow } from "@/components/ui/list-row";
import { GroupTitle } from "@/components/ui/section-title";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { useHasSms } from "@/features/auth/queries";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePhoneCall } from "@/hooks/use-phone-call";
import { formatIdentifier } from "@/lib/phone";
import { type ThemePreference, useSessionStore } from "@/stores/session-store";

import { useUpdateProfileMutation } from "./queries";

const THEME_PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

export function HouseholdGroup() {
  const { t } = useTranslation();
  const { directoryVisible } = useCurrentUser();
  const mutation = useUpdateProfileMutation();
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="group"
          title={t("householdMembers.title")}
          onPress={() => router.push("/household-members")}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title={t("fields.directoryVisible")}
          subtitle={t("fields.directoryVisibleHint")}
          value={
            mutation.isPending ? Boolean(mutation.variables.directoryVisible) : directoryVisible
          }
          onChange={(value) => mutation.mutate({ directoryVisible: value })}
        />
      </RowGroup>
    </>
  );
}

export function PreferencesGroup() {
  const { t } = useTranslation();
  return (
    <>
      <GroupTitle title={t("settings.preferences")} />
      <RowGroup>
        <MenuRow
          icon="notifications-none"
          title={t("notificationSettings.title")}
          onPress={() => router.push("/settings/notifications")}
        />
        <MenuRow
          icon="block"
          title={t("blocks.title")}
          onPress={() => router.push("/settings/blocked-people")}
        />
        <MenuRow
          icon="lock-outline"
          title={t("settings.privacy")}
          onPress={() => router.push("/privacy")}
        />
      </RowGroup>
    </>
  );
}

export function ThemeGroup() {
  const { t } = useTranslation();
  const themePreference = useSessionStore((state) => state.themePreference);
  return (
    <>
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
    </>
  );
}

export function SignInGroup() {
  const { t } = useTranslation();
  const { email, signInIdentifiers } = useCurrentUser();
  const hasSms = useHasSms();
  const phone = signInIdentifiers.find((identifier) => identifier !== email);
  return (
    <>
      <GroupTitle title={t("settings.signIn")} />
      <RowGroup>
        {hasSms && (
          <MenuRow
            icon="smartphone"
            tone="info"
            title={t("fields.phone")}
            subtitle={phone ? formatIdentifier(phone) : t("settings.notAdded")}
            onPress={() => router.push("/settings/identifier/edit?kind=phone")}
          />
        )}
        <MenuRow
          icon="mail-outline"
          tone="info"
          title={t("fields.email")}
          subtitle={email ?? t("settings.notAdded")}
          onPress={() => router.push("/settings/identifier/edit?kind=email")}
        />
      </RowGroup>
    </>
  );
}

function CallRow({ title, phone }: { title: string; phone: string }) {
  const callPhone = usePhoneCall();
  return (
    <ListRow
      leading={<IconBadge icon="call" tone="success" />}
      title={title}
      subtitle={formatIdentifier(phone)}
      onPress={() => callPhone(phone)}
    />
  );
}

export function EstateGroup() {
  const { t } = useTranslation();
  const { estate } = useCurrentUser();
  const { gatePhone, officePhone } = estate;
  return (
    <>
      <GroupTitle title={estate.name} />
      <RowGroup>
        <MenuRow icon="menu-book" title={t("rules.title")} onPress={() => router.push("/rules")} />
        {gatePhone ? <CallRow title={t("settings.callGate")} phone={gatePhone} /> : null}
        {officePhone ? <CallRow title={t("settings.callOffice")} phone={officePhone} /> : null}
      </RowGroup>
    </>
  );
}
