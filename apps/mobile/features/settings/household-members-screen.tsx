import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/paged-list";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { usePhoneCall } from "@/hooks/use-phone-call";
import { useSharing } from "@/hooks/use-sharing";
import type { HouseholdContact } from "@/lib/api/types";
import { formatIdentifier } from "@/lib/phone";

import { useHouseholdMembersQuery } from "./queries";

function MemberAction({ id, name, phone }: HouseholdContact) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const callPhone = usePhoneCall();
  if (id === user.id) return <StatusPill label={t("directory.you")} tone="neutral" />;
  if (!phone) return null;
  return (
    <IconButton
      icon="call"
      variant="success"
      label={t("householdMembers.call", { name })}
      onPress={() => callPhone(phone)}
    />
  );
}

function JoinInstructionsCard() {
  const { t } = useTranslation();
  const { estate, unitLabel } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const { shareText } = useSharing();
  const message = t("householdMembers.joinMessage", { estate: estate.name, unit: unitLabel });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Illustration name="key" size={52} />}
        <View className="flex-1">
          <Text variant="rowTitle">{t("householdMembers.addTitle")}</Text>
          <Text variant="secondary">{t("householdMembers.addDescription")}</Text>
        </View>
      </View>
      <Button label={t("householdMembers.share")} icon="share" onPress={() => shareText(message)} />
    </Card>
  );
}

export function HouseholdMembersScreen() {
  const { t } = useTranslation();
  const { unitLabel } = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t("householdMembers.title")} />}>
      <PagedList
        query={useHouseholdMembersQuery()}
        header={<JoinInstructionsCard />}
        getSectionTitle={() => t("householdMembers.livingIn", { unit: unitLabel })}
        renderItem={(member) => (
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={member.phone && formatIdentifier(member.phone)}
            trailing={<MemberAction {...member} />}
          />
        )}
        // The list always contains the current user.
        emptyState={null}
      />
    </Screen>
  );
}
