import { router } from "expo-router";

import type { EntryRequestResponse } from "@/lib/api/types";

type VisitorDetails = Pick<
  EntryRequestResponse,
  "visitorKind" | "visitorName" | "unitId" | "unitLabel" | "plate"
>;

export function getPromptPath(requestId: string): string {
  return `/entry-requests/${requestId}`;
}

/** Returns the route parameters that prefill the entry request and manual entry forms. */
export function buildVisitorParams(visitor: VisitorDetails): Record<string, string> {
  const { visitorKind, visitorName, unitId, unitLabel, plate } = visitor;
  return { visitorKind, visitorName, unitId, unitLabel, plate: plate ?? "" };
}

/** The parcel takes the id of its request, so that the server stores at most one for it. */
export function openParcelForm({ id, unitId, unitLabel }: EntryRequestResponse): void {
  router.push({ pathname: "/parcels/new", params: { parcelId: id, unitId, unitLabel } });
}
