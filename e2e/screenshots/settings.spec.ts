import { captureScreen, selectSeedUser, STATIC_STATES } from "../support/screenshots";

captureScreen({
  name: "resident/settings",
  getUser: selectSeedUser("ada"),
  path: "/settings",
  states: STATIC_STATES,
});
captureScreen({ name: "resident/rules", getUser: selectSeedUser("ada"), path: "/rules" });
captureScreen({
  name: "worker/settings",
  getUser: selectSeedUser("tunde"),
  path: "/worker-settings",
  states: STATIC_STATES,
});
