import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NameText } from "@/components/name-text";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Illustration } from "@/components/ui/illustration";
import type { InviteSummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

export function GuestCard({ invite, children }: PropsWithChildren<{ invite: InviteSummary }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <NameText name={invite.guestName} variant="title" className="flex-1" />
        <Illustration name={invite.visitorKind} size={44} />
      </View>
      <DetailRow
        label={t("invites.visiting")}
        value={joinDetails(invite.unitLabel, invite.hostName)}
      />
      {children}
    </Card>
  );
}
