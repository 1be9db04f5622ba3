import { TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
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
captureScreen({
  name: "resident/services",
  getUser: selectSeedUser("ada"),
  path: "/services",
  states: ["filled", "small", "empty", "offline"],
});
captureScreen({
  name: "manager/overview",
  getUser: selectSeedUser("ngozi"),
  path: "/overview",
  states: DETAIL_STATES,
});
captureScreen({
  name: "manager/overview-setup",
  getUser: async () => (await TestEstate.create("Cedar Court")).manager,
  path: "/overview",
  states: STATIC_STATES,
});
