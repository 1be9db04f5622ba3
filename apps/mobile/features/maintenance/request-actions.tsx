import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps, ButtonRow } from "@/components/ui/button";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { MaintenanceRequestResponse } from "@/lib/api/types";

import { CloseRequestSheet, ReopenSheet, StatusPickerSheet, UnassignSheet } from "./action-sheets";
import { AssignSheet } from "./assign-sheet";
import { formatAssignLabel } from "./request-format";

const SHEETS = {
  assign: AssignSheet,
  unassign: UnassignSheet,
  updateStatus: StatusPickerSheet,
  reopen: ReopenSheet,
  close: CloseRequestSheet,
};

type SheetName = keyof typeof SHEETS;

function InviteWorkerButton({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const params = {
    visitorKind: "service",
    guestName: request.workerName ?? "",
    guestPhone: request.workerPhone ?? "",
  };
  return (
    <Button
      label={t("maintenance.actions.invite")}
      accessibilityLabel={t("maintenance.actions.inviteLabel", { name: request.workerName })}
      icon="qr-code-2"
      variant="secondary"
      size="small"
      onPress={() => router.push({ pathname: "/invites/new", params })}
    />
  );
}

/** The buttons for the actions that the server allows this user, and their sheets. */
export function RequestActions({ request }: { request: MaintenanceRequestResponse }) {
  const { t } = useTranslation();
  const isResident = useCurrentUser().role === "resident";
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const allowedActions = new Set(request.allowedActions);
  const isResolved = request.status === "resolved";
  const isWorkerExpected = request.status === "assigned" || request.status === "inProgress";

  function renderButton(name: SheetName, props?: Partial<ButtonProps>): ReactElement {
    return (
      <Button
        label={t(`maintenance.actions.${name}`)}
        variant="secondary"
        size="small"
        onPress={() => setSheetName(name)}
        {...props}
      />
    );
  }

  return (
    <>
      {isResident && isResolved && (
        <Banner tone="success" icon="task-alt" message={t("maintenance.actions.confirmFix")} />
      )}
      <ButtonRow>
        {isResident && isWorkerExpected && <InviteWorkerButton request={request} />}
        {allowedActions.has("reopen") && renderButton("reopen")}
        {allowedActions.has("close") &&
          renderButton("close", { variant: isResolved ? "success" : "secondary" })}
        {allowedActions.has("assign") &&
          renderButton("assign", {
            variant: request.workerId ? "secondary" : "primary",
            label: formatAssignLabel(request),
          })}
        {allowedActions.has("unassign") && renderButton("unassign")}
        {(allowedActions.has("start") || allowedActions.has("resolve")) &&
          renderButton("updateStatus", { variant: "primary" })}
      </ButtonRow>
      {OpenSheet && <OpenSheet request={request} onClose={() => setSheetName(null)} />}
    </>
  );
}
