import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { InviteSummary } from "@/lib/api/types";
import { joinDetails } from "@/lib/text-format";

export function GuestCard({ invite, children }: PropsWithChildren<{ invite: InviteSummary }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text variant="title" className="flex-1">
          {invite.guestName}
        </Text>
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
