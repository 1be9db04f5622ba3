import type { UnitPage } from "@/lib/api/types";

import { fillField, selectOption } from "../support/actions";
import type { Account } from "../support/api";
import { TestEstate } from "../support/estate";
import {
  captureScreen,
  DETAIL_STATES,
  openSheetWith,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getUser = selectSeedUser("ngozi");

function selectUserPath(key: string, suffix = ""): () => Promise<string> {
  return async () => `/users/${(await selectSeedUser(key)()).user.id}${suffix}`;
}

async function findUnitId({ api }: Account, label: string): Promise<string | undefined> {
  return (await api.get<UnitPage>(`/units?search=${label}`)).items[0]?.id;
}

async function getUnitPath(manager: Account): Promise<string> {
  return `/units/${await findUnitId(manager, "B12")}`;
}

captureScreen({ name: "manager/audit-log", getUser, path: "/audit-log" });

for (const screen of [
  { name: "manager/unit-detail", path: getUnitPath },
  { name: "manager/worker-edit", path: selectUserPath("tunde", "/edit") },
  { name: "manager/move-resident", path: selectUserPath("halima", "/unit/edit") },
]) {
  captureScreen({ ...screen, getUser, states: DETAIL_STATES });
}

for (const screen of [
  { name: "manager/worker-page", path: selectUserPath("tunde") },
  {
    name: "manager/unit-rename",
    path: async (manager: Account) => `${await getUnitPath(manager)}/edit?label=B12`,
  },
  { name: "manager/resident-form", path: "/users/new?role=resident" },
  {
    name: "manager/staff-code",
    path: selectUserPath("peter"),
    interact: openSheetWith(/^Give a sign-in code/),
  },
  {
    name: "manager/detach-number",
    path: selectUserPath("ada"),
    interact: openSheetWith(/^Detach a lost number/),
  },
  {
    name: "manager/remove-member",
    path: selectUserPath("halima"),
    interact: openSheetWith(/^Remove from the estate/),
  },
  { name: "manager/move-out", path: getUnitPath, interact: openSheetWith(/^Move everyone out/) },
]) {
  captureScreen({ ...screen, getUser, states: STATIC_STATES });
}

captureScreen({
  name: "manager/vacancy-charges",
  getUser,
  path: async (manager) =>
    `/users/new?role=resident&unitLabel=A1&unitId=${await findUnitId(manager, "A1")}`,
  interact: async (page) => {
    await fillField(page, "Full name", "Temi Alade");
    await fillField(page, "Phone number", "0803 555 0188");
    await openSheetWith("Add resident")(page);
  },
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/retention-limit",
  getUser,
  path: "/privacy",
  interact: async (page) => {
    await openSheetWith(/^Visitor log/)(page);
    await selectOption(page, "1 year");
  },
  states: STATIC_STATES,
});
captureScreen({
  name: "account/privacy",
  getUser: selectSeedUser("ada"),
  path: "/privacy",
  states: DETAIL_STATES,
});
captureScreen({
  name: "account/delete",
  getUser: selectSeedUser("ada"),
  path: "/privacy",
  interact: openSheetWith(/^Delete my account/),
  states: STATIC_STATES,
});
captureScreen({
  name: "account/staff-code-sign-in",
  getUser: () => Promise.resolve(null),
  path: "/sign-in",
  interact: openSheetWith("I have a code from the office"),
  states: STATIC_STATES,
});
captureScreen({
  name: "account/former-member",
  getUser: async () => {
    const estate = await TestEstate.create("Cedar Court");
    const { api, user } = await estate.addResident();
    await estate.manager.api.post(`/users/${user.id}/remove`);
    return { api, user: await api.get<Account["user"]>("/me") };
  },
  path: "/account-status",
  states: STATIC_STATES,
});
