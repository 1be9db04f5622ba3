import { fillField, pressButton, selectOption } from "../support/actions";
import type { Account } from "../support/api";
import { createUnregisteredSession, generatePhone, TestEstate } from "../support/estate";
import type { Session } from "../support/fixtures";
import { captureScreen, STATIC_STATES } from "../support/screenshots";

const signedOut = { getUser: () => Promise.resolve(null), path: "/", states: STATIC_STATES };

async function getUnregisteredUser(): Promise<Session> {
  return { api: await createUnregisteredSession(), user: null };
}

async function getRejectedUser(): Promise<Account> {
  const estate = await TestEstate.create("Cedar Court");
  const { api, user } = await estate.addApplicant();
  await estate.manager.api.post(`/users/${user.id}/reject`, {
    reason: "The owner of B12 doesn't know this name.",
  });
  return { api, user: await api.get("/me") };
}

async function getSuspendedUser(): Promise<Account> {
  const estate = await TestEstate.create("Cedar Court");
  const { api, user } = await estate.addResident();
  await estate.manager.api.post(`/users/${user.id}/suspend`);
  return { api, user: await api.get("/me") };
}

captureScreen({ name: "auth/sign-in", ...signedOut });
captureScreen({ name: "auth/not-found", ...signedOut, path: "/unknown" });
captureScreen({
  name: "auth/verify-code",
  ...signedOut,
  interact: async (page) => {
    await fillField(page, "Phone number or e-mail", generatePhone());
    await pressButton(page, "Send code");
    await fillField(page, "6-digit code", "4829");
  },
});
captureScreen({
  name: "auth/register",
  getUser: getUnregisteredUser,
  path: "/",
  states: STATIC_STATES,
});
captureScreen({
  name: "auth/register-worker",
  getUser: getUnregisteredUser,
  path: "/",
  interact: (page) => selectOption(page, "Worker"),
  states: STATIC_STATES,
});
captureScreen({
  name: "auth/estate-picker",
  getUser: getUnregisteredUser,
  path: "/",
  interact: async (page) => {
    await pressButton(page, "Estate: Choose your estate");
    await page.getByRole("dialog").waitFor();
  },
});
captureScreen({
  name: "auth/pending",
  getUser: async () => (await TestEstate.create("Cedar Court")).addApplicant(),
  path: "/",
  states: STATIC_STATES,
});
captureScreen({
  name: "auth/rejected",
  getUser: getRejectedUser,
  path: "/",
  states: STATIC_STATES,
});
captureScreen({
  name: "auth/suspended",
  getUser: getSuspendedUser,
  path: "/",
  states: STATIC_STATES,
});
