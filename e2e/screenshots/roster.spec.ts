import { findText, pressButton } from "../support/actions";
import { TestEstate } from "../support/estate";
import { chooseRosterFile } from "../support/roster";
import { captureScreen, selectSeedUser, STATIC_STATES } from "../support/screenshots";

const rosterImport = {
  getUser: selectSeedUser("ngozi"),
  path: "/roster-imports/new",
  states: STATIC_STATES,
};

captureScreen({ name: "manager/roster-start", ...rosterImport });
captureScreen({
  name: "manager/roster-preview",
  ...rosterImport,
  interact: async (page) => {
    await chooseRosterFile(page, [
      "House No,Street,Full name,Mobile",
      "F1,Palm Way,Temi Afolabi,08025550161",
      "F2,Palm Way,Sani Bello,2.34803E+12",
      "B12,Palm Way,Uche Okafor,08025550163",
      "A1,Palm Way,Dayo Akande,08025550164",
    ]);
    await findText(page, "New units").waitFor();
  },
});
captureScreen({
  name: "manager/roster-rejected",
  ...rosterImport,
  interact: async (page) => {
    await chooseRosterFile(page, ["F1,Temi Afolabi"]);
    await findText(page, /can't find the headings/).waitFor();
  },
});
captureScreen({
  name: "manager/roster-imported",
  ...rosterImport,
  getUser: async () => (await TestEstate.create()).manager,
  interact: async (page) => {
    await chooseRosterFile(page, ["Unit,Name", "F1,", "F2,Sani Bello"]);
    await pressButton(page, "Import");
    await findText(page, "Your list is imported").waitFor();
  },
});
