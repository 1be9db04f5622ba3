import {
  captureScreen,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

captureScreen({ name: "resident/home", getUser: selectSeedUser("ada"), path: "/home" });
captureScreen({
  name: "resident/quick-actions",
  getUser: selectSeedUser("ada"),
  path: "/home",
  interact: openSheetWith("Quick actions"),
  states: STATIC_STATES,
});
captureScreen({
  name: "guard/more",
  getUser: selectSeedUser("musa"),
  path: "/guard-more",
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/more",
  getUser: selectSeedUser("ngozi"),
  path: "/manager-more",
  states: STATIC_STATES,
});
