import { Redirect, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandHeader } from "@/components/brand-header";
import { Screen } from "@/components/screen";
import { ScrollBody } from "@/components/scroll-body";
import { Button } from "@/components/ui/button";
import { Card, RowGroup } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { EmptyState } from "@/components/ui/empty-state";
import { MenuRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePhoneCall } from "@/hooks/use-phone-call";
import type { UserStatus } from "@/lib/api/types";
import type { IllustrationName } from "@/lib/illustrations";

import { SignOutButton } from "./sign-out-button";

const STATUS_ILLUSTRATIONS: Record<
  Exclude<UserStatus, "verified" | "deleted">,
  IllustrationName
> = {
  pending: "hourglass",
  rejected: "barrier",
  suspended: "lock",
  removed: "key",
};

/** The only screen of a user who is not verified. SessionMonitor polls for a change of status. */
export function AccountStatusScreen() {
  const { t } = useTranslation();
  const { status, estate, name, requestedUnitLabel, trade, rejectionReason } = useCurrentUser();
  const { officePhone } = estate;
  const callPhone = usePhoneCall();
  if (status === "verified") return <Redirect href="/" />;
  // Deletion revokes every session, so the server never returns this status for the current user.
  if (status === "deleted") return null;

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          {status === "pending" && (
            <Button
              label={t("accountStatus.pending.action")}
              icon="menu-book"
              onPress={() => router.push("/rules")}
            />
          )}
          {(status === "rejected" || status === "removed") && (
            <Button
              label={t(`accountStatus.${status}.action`)}
              onPress={() => router.push("/register")}
            />
          )}
          {status === "suspended" && officePhone !== null && (
            <Button
              label={t("accountStatus.suspended.action")}
              icon="call"
              onPress={() => callPhone(officePhone)}
            />
          )}
          <SignOutButton />
        </>
      }
    >
      <ScrollBody>
        {/* Without part of its padding, a rejection's reason is in view on a small phone. */}
        <View className="-my-7 grow">
          <EmptyState
            illustration={STATUS_ILLUSTRATIONS[status]}
            title={t(`accountStatus.${status}.title`)}
            description={t(`accountStatus.${status}.description`)}
          />
        </View>
        {rejectionReason !== null && (
          <Card>
            <Text variant="overline">{t("common.reason")}</Text>
            <Text variant="emphasis">{rejectionReason}</Text>
          </Card>
        )}
        <Card>
          <DetailRow label={t("fields.estate")} value={estate.name} />
          <DetailRow label={t("fields.fullName")} value={name} />
          {requestedUnitLabel !== null && (
            <DetailRow label={t("fields.unit")} value={requestedUnitLabel} />
          )}
          {trade && <DetailRow label={t("fields.trade")} value={t(`trades.${trade}`)} />}
        </Card>
        <RowGroup>
          <MenuRow
            icon="privacy-tip"
            title={t("privacy.title")}
            subtitle={t("privacy.summary")}
            onPress={() => router.push("/privacy")}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
