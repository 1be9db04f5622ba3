import { fillField, pressButton } from "../support/actions";
import { captureScreen, selectSeedUser, STATIC_STATES } from "../support/screenshots";

const getUser = selectSeedUser("ada");
const lookup = { getUser: selectSeedUser("musa"), path: "/vehicle-lookup" };

captureScreen({ name: "resident/vehicles", getUser, path: "/vehicles" });
captureScreen({
  name: "resident/vehicle-form",
  getUser,
  path: "/vehicles/new",
  states: STATIC_STATES,
});
captureScreen({ name: "guard/vehicle-lookup", ...lookup, states: STATIC_STATES });
captureScreen({
  name: "guard/vehicle-result",
  ...lookup,
  interact: async (page) => {
    await fillField(page, "Vehicle plate", "EKY204GH");
    await pressButton(page, "Look up");
  },
});
