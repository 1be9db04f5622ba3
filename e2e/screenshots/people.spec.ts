import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ngozi");

for (const section of ["applicants", "residents", "staff", "units"]) {
  captureScreen({ name: `manager/${section}`, getUser, path: `/people?section=${section}` });
}
captureScreen({
  name: "manager/unit-picker",
  getUser,
  path: "/people",
  interact: openSheetWith(/^Choose the unit/),
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/reject",
  getUser,
  path: "/people",
  interact: openSheetWith(/^Reject/),
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/person",
  getUser,
  path: async () => `/users/${(await selectSeedUser("ada")()).user.id}`,
  states: DETAIL_STATES,
});
captureScreen({ name: "manager/user-form", getUser, path: "/users/new", states: STATIC_STATES });
captureScreen({ name: "manager/unit-form", getUser, path: "/units/new", states: STATIC_STATES });
captureScreen({ name: "manager/visitor-log", getUser, path: "/visitor-log" });
captureScreen({
  name: "manager/overview-charts",
  getUser,
  path: "/overview",
  interact: (page) => page.getByRole("img", { name: /%$/ }).last().scrollIntoViewIfNeeded(),
  states: STATIC_STATES,
});
