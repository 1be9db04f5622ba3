import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { QueryBody } from "@/components/query-body";
import { Screen } from "@/components/screen";
import { StackHeader } from "@/components/stack-header";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { CardsSkeleton } from "@/components/ui/skeleton";
import { useNow } from "@/hooks/use-now";
import { getInviteStatus, isLiveStatus } from "@/lib/invite-status";

import { CancelInviteButton } from "./cancel-invite-button";
import { openInviteFormFor } from "./invite-form";
import { InviteTicket } from "./invite-ticket";
import { useInviteQuery } from "./queries";
import { ShareInviteButton } from "./share-invite-button";

export function InviteScreen() {
  const { t } = useTranslation();
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const inviteQuery = useInviteQuery(inviteId);
  const ticketRef = useRef<View>(null);
  const now = useNow();
  const liveInvite =
    inviteQuery.data && isLiveStatus(getInviteStatus(inviteQuery.data, now))
      ? inviteQuery.data
      : null;
  const pastInvite = liveInvite ? null : inviteQuery.data;
  const smsStatus = liveInvite?.smsStatus;

  return (
    <Screen
      header={<StackHeader title={t("invites.passTitle")} />}
      footer={
        liveInvite ? (
          <>
            <ShareInviteButton invite={liveInvite} ticketRef={ticketRef} />
            <CancelInviteButton invite={liveInvite} />
          </>
        ) : (
          pastInvite && (
            <Button
              label={t("invites.inviteAgain")}
              icon="person-add-alt"
              onPress={() => openInviteFormFor(pastInvite)}
            />
          )
        )
      }
    >
      <QueryBody query={inviteQuery} skeleton={<CardsSkeleton heights={[560]} />}>
        {(invite) => (
          <>
            {(smsStatus === "limitReached" || smsStatus === "unavailable") && (
              <Banner
                tone="warning"
                icon="sms-failed"
                message={t(`invites.smsProblems.${smsStatus}`)}
              />
            )}
            <InviteTicket ref={ticketRef} invite={invite} status={getInviteStatus(invite, now)} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
