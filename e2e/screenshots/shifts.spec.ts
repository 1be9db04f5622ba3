import { TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const shift = { getUser: selectSeedUser("musa"), path: "/shift", states: STATIC_STATES };

captureScreen({ name: "guard/shift", ...shift, states: DETAIL_STATES });
captureScreen({ name: "guard/shift-end", ...shift, interact: openSheetWith("End shift") });
captureScreen({
  name: "guard/shift-off-duty",
  ...shift,
  getUser: async () => (await TestEstate.create()).addGuard(),
});
captureScreen({ name: "resident/on-duty", getUser: selectSeedUser("ada"), path: "/on-duty" });
