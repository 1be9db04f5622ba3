import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ReasonSheet } from "@/components/ui/reason-sheet";
import { Sheet } from "@/components/ui/sheet";
import type { MaintenanceRequestResponse } from "@/lib/api/types";
import { closeScreen } from "@/lib/navigation";

import { useRequestActionMutation } from "./queries";
import { RadioRow } from "./radio-row";

export interface ActionSheetProps {
  request: MaintenanceRequestResponse;
  onClose: () => void;
}

const STATUS_OPTIONS = [
  { status: "assigned", action: null },
  { status: "inProgress", action: "start" },
  { status: "resolved", action: "resolve" },
] as const;

export function StatusPickerSheet({ request, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const mutation = useRequestActionMutation(request.id, onClose);
  const nextOption = STATUS_OPTIONS.find(
    ({ action }) => action && request.allowedActions.includes(action),
  );
  const [selectedOption, setSelectedOption] = useState(nextOption);

  function saveStatus(): void {
    if (selectedOption?.action && selectedOption.status !== request.status) {
      mutation.mutate({ action: selectedOption.action });
    } else {
      onClose();
    }
  }

  return (
    <Sheet title={t("maintenance.actions.updateStatus")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("common.status")}>
        <RowGroup>
          {STATUS_OPTIONS.map((option) => (
            <RadioRow
              key={option.status}
              title={t(`maintenance.statuses.${option.status}`)}
              subtitle={t(`maintenance.statusHints.${option.status}`)}
              isSelected={option === selectedOption}
              isDisabled={option !== nextOption && option.status !== request.status}
              onSelect={() => setSelectedOption(option)}
            />
          ))}
        </RowGroup>
      </View>
      <Button label={t("common.save")} isBusy={mutation.isPending} onPress={saveStatus} />
    </Sheet>
  );
}

export function UnassignSheet({ request, onClose }: ActionSheetProps) {
  const { t } = useTranslation();

  function leaveRequest(): void {
    onClose();
    closeScreen();
  }

  const successMessage = t("maintenance.actions.unassigned");
  const mutation = useRequestActionMutation(request.id, leaveRequest, successMessage);
  return (
    <ReasonSheet
      title={t("maintenance.actions.unassignTitle")}
      description={t("maintenance.actions.unassignDescription")}
      confirmLabel={t("maintenance.actions.unassign")}
      isBusy={mutation.isPending}
      onConfirm={(reason) => mutation.mutate({ action: "unassign", reason })}
      onClose={onClose}
    />
  );
}

export function ReopenSheet({ request, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const mutation = useRequestActionMutation(request.id, onClose);
  return (
    <ReasonSheet
      title={t("maintenance.actions.reopenTitle")}
      description={t("maintenance.actions.reopenDescription")}
      fieldLabel={t("maintenance.actions.reopenReason")}
      confirmLabel={t("maintenance.actions.reopen")}
      confirmVariant="primary"
      isBusy={mutation.isPending}
      onConfirm={(reason) => mutation.mutate({ action: "reopen", reason })}
      onClose={onClose}
    />
  );
}

export function CloseRequestSheet({ request, onClose }: ActionSheetProps) {
  const { t } = useTranslation();
  const mutation = useRequestActionMutation(request.id, onClose);
  return (
    <ConfirmSheet
      title={t("maintenance.actions.closeTitle")}
      description={t("maintenance.actions.closeDescription")}
      confirmLabel={t("maintenance.actions.close")}
      confirmVariant={request.status === "resolved" ? "success" : "danger"}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate({ action: "close" })}
      onClose={onClose}
    />
  );
}
