import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProfileCard } from "@/components/profile-card";
import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEstateTime } from "@/hooks/use-estate-time";
import { usePhoneCall } from "@/hooks/use-phone-call";
import type { UserDetailResponse } from "@/lib/api/types";

import { ContactDetails } from "./contact-details";
import { CredentialActions } from "./credential-actions";
import { MembershipActions } from "./membership-actions";
import { useReinstateUserMutation, useUserQuery } from "./queries";
import { UserStatusPill } from "./user-status-pill";

function ContactButtons({ user: { id, phone, status } }: { user: UserDetailResponse }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <ButtonRow>
      {phone !== null && (
        <Button
          label={t("people.call")}
          icon="call"
          variant="secondary"
          size="small"
          onPress={() => callPhone(phone)}
        />
      )}
      {status === "verified" && (
        <Button
          label={t("people.message")}
          icon="chat-bubble-outline"
          variant="secondary"
          size="small"
          onPress={() => router.push(`/conversations/with/${id}`)}
        />
      )}
    </ButtonRow>
  );
}

function UserDetails({ user }: { user: UserDetailResponse }) {
  const { t } = useTranslation();
  const estateTime = useEstateTime();
  const isCurrentUser = useCurrentUser().id === user.id;
  const reinstateMutation = useReinstateUserMutation(user);
  const { status } = user;
  return (
    <>
      <ProfileCard user={user} />
      {!isCurrentUser && <ContactButtons user={user} />}
      <Card>
        <DetailRow label={t("common.status")} value={<UserStatusPill status={status} />} />
        <ContactDetails user={user} />
        <DetailRow label={t("people.joined")} value={estateTime.formatDay(user.createdAt)} />
      </Card>
      {status === "pending" && (
        <Button
          label={t("people.reviewApplication")}
          onPress={() => router.dismissTo("/people?section=applicants")}
        />
      )}
      {status === "suspended" && (
        <Button
          label={t("people.reinstate")}
          isBusy={reinstateMutation.isPending}
          onPress={reinstateMutation.mutate}
        />
      )}
      {(status === "verified" || status === "suspended") && <MembershipActions user={user} />}
      <CredentialActions user={user} />
    </>
  );
}

export function UserScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <Screen header={<StackHeader title={t("people.personTitle")} />}>
      <QueryBody query={useUserQuery(userId)} skeleton={<CardsSkeleton heights={[96, 150, 220]} />}>
        {(user) => <UserDetails user={user} />}
      </QueryBody>
    </Screen>
  );
}
