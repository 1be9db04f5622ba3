import { fillField, findText, pressButton, selectTab } from "../support/actions";
import { generatePhone, TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ada");

captureScreen({ name: "resident/settings", getUser, path: "/settings", states: STATIC_STATES });
captureScreen({
  name: "resident/settings-sign-out-all",
  getUser,
  path: "/settings",
  interact: openSheetWith("Sign out on all devices"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/settings-profile",
  getUser,
  path: "/settings/profile/edit",
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/settings-identifier",
  getUser,
  path: "/settings/identifier/edit?kind=phone",
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/settings-identifier-codes",
  getUser: async () => (await TestEstate.create()).addResident(),
  path: "/settings/identifier/edit?kind=phone",
  interact: async (page) => {
    await fillField(page, "New phone number", generatePhone());
    await pressButton(page, "Send codes");
    await findText(page, "Enter both codes").waitFor();
  },
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/settings-household",
  getUser,
  path: "/household-members",
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/settings-notifications",
  getUser,
  path: "/settings/notifications",
  states: DETAIL_STATES,
});
captureScreen({
  name: "resident/settings-blocked",
  getUser: selectSeedUser("zainab"),
  path: "/settings/blocked-people",
});
captureScreen({ name: "resident/rules", getUser, path: "/rules" });
captureScreen({
  name: "manager/rules-editor",
  getUser: selectSeedUser("ngozi"),
  path: "/rules/edit",
});
captureScreen({
  name: "manager/rules-preview",
  getUser: selectSeedUser("ngozi"),
  path: "/rules/edit",
  interact: (page) => selectTab(page, "Preview"),
  states: STATIC_STATES,
});
captureScreen({
  name: "worker/settings",
  getUser: selectSeedUser("tunde"),
  path: "/worker-settings",
  states: STATIC_STATES,
});
