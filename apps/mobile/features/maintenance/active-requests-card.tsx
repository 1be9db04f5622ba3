import { RowGroup } from "@/components/ui/card";
import type { MaintenanceRequestResponse } from "@/lib/api/types";

import { HouseholdRequestRow } from "./request-row";

/** The Home card. It draws nothing without requests. */
export function ActiveRequestsCard({ requests }: { requests: MaintenanceRequestResponse[] }) {
  if (requests.length === 0) return null;
  return (
    <RowGroup>
      {requests.map((request) => (
        <HouseholdRequestRow key={request.id} request={request} />
      ))}
    </RowGroup>
  );
}
