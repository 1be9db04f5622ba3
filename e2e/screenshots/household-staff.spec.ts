import type { HouseholdStaffPage } from "@/lib/api/types";

import {
  captureScreen,
  DETAIL_STATES,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ada");

captureScreen({ name: "resident/household-staff", getUser, path: "/household-staff" });
captureScreen({
  name: "resident/household-staff-form",
  getUser,
  path: "/household-staff/new",
  states: STATIC_STATES,
});
for (const status of ["approved", "pending"]) {
  captureScreen({
    name: `resident/household-staff-${status}`,
    getUser,
    path: async ({ api }) => {
      const { items } = await api.get<HouseholdStaffPage>("/household-staff");
      return `/household-staff/${items.find((staff) => staff.status === status)?.id}`;
    },
    states: DETAIL_STATES,
  });
}
