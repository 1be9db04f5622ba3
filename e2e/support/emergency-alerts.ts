import { randomUUID } from "node:crypto";

import type { EmergencyAlertResponse } from "@/lib/api/types";

import type { Account } from "./api";

export function sendAlert(resident: Account): Promise<EmergencyAlertResponse> {
  return resident.api.post("/emergency-alerts", { id: randomUUID(), kind: "medical" });
}
