import { randomUUID } from "node:crypto";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  submitSignIn,
} from "../support/actions";
import { createAccount, readSignInCode } from "../support/api";
import { expect, test } from "../support/fixtures";

test("an added e-mail address signs in the device that the change signed out", async ({
  estate,
  openApp,
}) => {
  const resident = await estate.addResident();
  const email = `${randomUUID()}@example.com`;
  const otherApp = await openApp(await createAccount(resident.user.id));
  const app = await openApp(resident, "/settings");

  await pressButton(app, /^E-mail address/);
  await fillField(app, "New e-mail address", email);
  await pressButton(app, "Send codes");
  await findText(app, "Enter both codes").waitFor();
  await fillField(app, `Code sent to ${email}`, await readSignInCode(email));
  await app
    .getByRole("textbox", { name: "Code sent to +234" })
    .fill(await readSignInCode(String(resident.user.phone)));
  await pressButton(app, "Confirm change");
  await expect(findText(app, email)).toBeVisible();
  await submitSignIn(otherApp, email);

  await expect(otherApp.getByRole("heading", { name: /, Ada$/ })).toBeVisible();
});

test("sign-out on all devices ends the session on another phone", async ({ estate, openApp }) => {
  const resident = await estate.addResident();
  const otherApp = await openApp(await createAccount(resident.user.id));
  const app = await openApp(resident, "/settings");

  await pressButton(app, "Sign out on all devices");
  await pressSheetButton(app, "Sign out everywhere");

  await expect(otherApp.getByRole("button", { name: "Send code" })).toBeVisible();
});

test("Settings shows the edited name", async ({ estate, openApp }) => {
  const app = await openApp(await estate.addGuard(), "/settings");

  await pressButton(app, "Edit profile");
  await fillField(app, "Full name", "Musa Danjuma");
  await pressButton(app, "Save");

  await expect(findText(app, "Musa Danjuma")).toBeVisible();
});
