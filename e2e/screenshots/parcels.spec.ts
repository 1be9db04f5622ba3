import type { ParcelPage, ParcelStatus } from "@/lib/api/types";

import type { Account } from "../support/api";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

function selectParcelPath(status: ParcelStatus): (account: Account) => Promise<string> {
  return async ({ api }) => {
    const { items } = await api.get<ParcelPage>("/parcels");
    return `/parcels/${items.find((parcel) => parcel.status === status)?.id}`;
  };
}

for (const [role, key] of Object.entries({ resident: "ada", guard: "musa" })) {
  const getUser = selectSeedUser(key);
  captureScreen({ name: `${role}/parcels`, getUser, path: "/parcels" });
  for (const status of ["held", "collected"] as const) {
    captureScreen({
      name: `${role}/parcel-${status}`,
      getUser,
      path: selectParcelPath(status),
      states: status === "held" ? DETAIL_STATES : STATIC_STATES,
    });
  }
}
captureScreen({
  name: "guard/parcel-form",
  getUser: selectSeedUser("musa"),
  path: "/parcels/new",
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/parcel-close",
  getUser: selectSeedUser("ngozi"),
  path: selectParcelPath("held"),
  interact: openSheetWith("Close without a code"),
  states: STATIC_STATES,
});
