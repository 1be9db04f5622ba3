import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/hooks/use-current-user";

import { IncomingAlert } from "./incoming-alert";
import { useUnacknowledgedAlertsQuery } from "./queries";
import { WindowOverlay } from "./window-overlay";

function UnacknowledgedAlerts() {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useUnacknowledgedAlertsQuery();
  // The gate must stay usable offline, so a list can be hidden until the next response replaces it.
  const [hiddenDataUpdatedAt, setHiddenDataUpdatedAt] = useState<number | null>(null);
  const alerts = data?.items ?? [];
  const oldestAlert = alerts.at(-1);

  if (!oldestAlert || dataUpdatedAt === hiddenDataUpdatedAt) return null;
  return (
    <WindowOverlay label={t("emergencyAlerts.alertTitle")}>
      <IncomingAlert
        key={oldestAlert.id}
        alert={oldestAlert}
        waitingCount={alerts.length - 1}
        onHide={() => setHiddenDataUpdatedAt(dataUpdatedAt)}
      />
    </WindowOverlay>
  );
}

/**
 * Shows guards and managers each unacknowledged alert. It belongs in the root layout, because a
 * covered route group is detached from the window and cannot present anything.
 */
export function StaffAlertOverlay() {
  const { role, status } = useCurrentUser();
  const isResponder = status === "verified" && (role === "guard" || role === "manager");
  return isResponder ? <UnacknowledgedAlerts /> : null;
}
