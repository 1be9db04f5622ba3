import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ApiMutation } from "@/hooks/use-api-mutation";
import { useDisclosure } from "@/hooks/use-disclosure";

import { Button, ButtonRow } from "./ui/button";
import { Card } from "./ui/card";
import { ReasonSheet } from "./ui/reason-sheet";
import { Text } from "./ui/text";

interface ApprovalCardProps<Result> extends PropsWithChildren {
  leading: ReactNode;
  name: string;
  subtitle: string;
  approveLabel: string;
  isApproving: boolean;
  onApprove: () => void;
  /** Says who reads the reason for a rejection. */
  rejectDescription: string;
  rejectMutation: ApiMutation<Result, string>;
}

/** A person whom a manager approves, or rejects with a reason. Its children are detail rows. */
export function ApprovalCard<Result>({
  leading,
  name,
  subtitle,
  approveLabel,
  isApproving,
  onApprove,
  rejectDescription,
  rejectMutation,
  children,
}: ApprovalCardProps<Result>) {
  const { t } = useTranslation();
  const rejectSheet = useDisclosure();
  const rejectLabel = t("approval.reject");
  const rejectTitle = t("approval.namedAction", { action: rejectLabel, name });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      <View className="gap-2">{children}</View>
      <ButtonRow>
        <Button
          label={rejectLabel}
          accessibilityLabel={rejectTitle}
          variant="secondary"
          size="small"
          onPress={rejectSheet.open}
        />
        <Button
          label={approveLabel}
          accessibilityLabel={t("approval.namedAction", { action: approveLabel, name })}
          variant="success"
          size="small"
          isBusy={isApproving}
          onPress={onApprove}
        />
      </ButtonRow>
      {rejectSheet.isOpen && (
        <ReasonSheet
          title={rejectTitle}
          description={rejectDescription}
          confirmLabel={rejectLabel}
          isBusy={rejectMutation.isPending}
          onConfirm={(reason) => rejectMutation.mutate(reason, { onSuccess: rejectSheet.close })}
          onClose={rejectSheet.close}
        />
      )}
    </Card>
  );
}
