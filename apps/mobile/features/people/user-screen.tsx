import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProfileCard } from "@/components/profile-card";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useEstateTime } from "@/hooks/use-estate-time";

import { ContactDetails } from "./contact-details";
import { useUserQuery } from "./queries";
import { SuspensionButton } from "./suspension-button";
import { UserStatusPill } from "./user-status-pill";

export function UserScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const userQuery = useUserQuery(userId);
  const estateTime = useEstateTime();
  return (
    <Screen header={<StackHeader title={t("people.personTitle")} />}>
      <QueryBody query={userQuery} skeleton={<CardsSkeleton heights={[96, 150]} />}>
        {(user) => (
          <>
            <ProfileCard user={user} />
            <Card>
              <DetailRow
                label={t("common.status")}
                value={<UserStatusPill status={user.status} />}
              />
              <ContactDetails user={user} />
              <DetailRow label={t("people.joined")} value={estateTime.formatDay(user.createdAt)} />
            </Card>
            <SuspensionButton user={user} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
