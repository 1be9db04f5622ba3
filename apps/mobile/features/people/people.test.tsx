import { screen } from "@testing-library/react-native";

import type { UserDetailResponse } from "@/lib/api/types";
import { buildPage, buildUser } from "@/testing/factories";
import { receiveEvent } from "@/testing/fake-socket";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";
import { buildUnitDetail } from "@/testing/unit-factories";

const MANAGER = { role: "manager", name: "Ngozi Eze" } as const;

async function renderUserScreen(fields: Partial<UserDetailResponse>): Promise<TestUser> {
  mockResponse("get", "/users/user-2", {
    ...buildUser({ id: "user-2" }),
    sessionCount: 1,
    ...fields,
  });
  const user = await renderRoute("/users/user-2", MANAGER);
  await screen.findByText("Ada Okafor");
  return user;
}

async function submitUserForm(user: TestUser, submitLabel: string): Promise<void> {
  await user.paste(screen.getByLabelText("Full name"), "Obi Okafor");
  await user.paste(screen.getByLabelText("Phone number"), "0803 555 0143");
  await user.press(screen.getByRole("button", { name: submitLabel }));
}

test("shows a new applicant when the users change", async () => {
  mockResponse("get", "/applicants", { ...buildPage([]), totalCount: 0 });
  await renderRoute("/people", MANAGER);
  await screen.findByText("Nobody is waiting");
  const applicant = { ...buildUser({ name: "Bola Adebayo" }), matchingUnit: null };
  mockResponse("get", "/applicants", { ...buildPage([applicant]), totalCount: 1 });

  receiveEvent("users.changed", {});

  expect(await screen.findByText("Bola Adebayo")).toBeOnTheScreen();
});

test.each([
  ["guard", 1],
  ["worker", 1],
  ["resident", 0],
  ["manager", 0],
] as const)("a %s's page has %i staff code actions", async (role, expected) => {
  await renderUserScreen({ role });

  expect(screen.queryAllByText("Give a sign-in code")).toHaveLength(expected);
});

test("reinstates a suspended user", async () => {
  mockResponse("post", "/users/user-2/reinstate", buildUser({ id: "user-2" }));
  const user = await renderUserScreen({ status: "suspended" });

  await user.press(screen.getByRole("button", { name: "Reinstate" }));

  expect(await screen.findByText("Ada Okafor has access again")).toBeOnTheScreen();
});

test("shows the household's debt before its last member is removed", async () => {
  mockResponse("get", "/units/unit-1", buildUnitDetail());
  const user = await renderUserScreen({ role: "resident" });

  await user.press(screen.getByText("Remove from the estate"));

  expect(await screen.findByText(/still owes ₦25,000.00/)).toBeOnTheScreen();
});

test("shows the household's debt before a move-out", async () => {
  mockResponse("get", "/units/unit-1", buildUnitDetail());
  const user = await renderRoute("/units/unit-1", MANAGER);

  await user.press(await screen.findByText("Move everyone out"));

  expect(await screen.findByText(/still owes ₦25,000.00/)).toBeOnTheScreen();
});

test("updates a unit's balance when its billing changes", async () => {
  const unit = buildUnitDetail();
  mockResponse("get", "/units/unit-1", unit);
  await renderRoute("/units/unit-1", MANAGER);
  await screen.findByText("Owes ₦25,000.00");
  const balance = { ...unit.balance, outstandingCount: 0, outstandingAmountMinor: 0 };
  mockResponse("get", "/units/unit-1", { ...unit, balance });

  receiveEvent("billing.changed", {});

  expect(await screen.findByText("Owes nothing")).toBeOnTheScreen();
});

test("saves the details of a resident who has no phone number", async () => {
  const resident = { ...buildUser({ id: "user-2", phone: null }), sessionCount: 0 };
  mockResponse("get", "/users/user-2", resident);
  mockResponse("patch", "/users/user-2", resident);
  const user = await renderRoute("/users/user-2/edit", MANAGER);

  await user.press(await screen.findByRole("button", { name: "Save" }));

  expect(await screen.findByText("Details saved")).toBeOnTheScreen();
});

test("requires a unit for a new resident", async () => {
  await submitUserForm(await renderRoute("/users/new?role=resident", MANAGER), "Add resident");

  expect(await screen.findByText("Choose a unit.")).toBeOnTheScreen();
});

test("requires a new resident's e-mail address when the server has no SMS", async () => {
  mockResponse("get", "/capabilities", { sms: false });
  const user = await renderRoute("/users/new?role=resident&unitId=unit-1", MANAGER);
  await screen.findByText(/they need an address to sign in/);

  await submitUserForm(user, "Add resident");

  expect(await screen.findByText(/can't sign in without one/)).toBeOnTheScreen();
});

test("adds a guard without an e-mail address when the server has no SMS", async () => {
  mockResponse("get", "/capabilities", { sms: false });
  mockResponse("post", "/users", buildUser({ role: "guard" }));
  const user = await renderRoute("/users/new?role=guard", MANAGER);
  await screen.findByText(/give them a sign-in code/);

  await submitUserForm(user, "Add guard");

  expect(await screen.findByText("Added. They can sign in now.")).toBeOnTheScreen();
});

test("shows a taken phone number beside its field", async () => {
  mockApiError("post", "/users", 409, "identifierTaken", "phone");

  await submitUserForm(await renderRoute("/users/new?role=worker", MANAGER), "Add worker");

  expect(await screen.findByText("Someone already signs in with this.")).toBeOnTheScreen();
});

test.each([
  ["The resident takes it over", true],
  ["Start them with nothing owed", false],
])("choosing %s sends inheritsVacancyCharges=%s", async (name, expected) => {
  const charge = { id: "charge-1", title: "Dues", amountMinor: 2_500_000, dueDate: "2027-01-31" };
  mockResponse("get", "/units/unit-1", buildUnitDetail({ members: [], vacancyCharges: [charge] }));
  const onCreate = mockResponse("post", "/users", buildUser());
  const user = await renderRoute("/users/new?role=resident&unitId=unit-1", MANAGER);
  await submitUserForm(user, "Add resident");

  await user.press(await screen.findByRole("button", { name }));
  await screen.findByText("Added. They can sign in now.");

  expect(onCreate).toHaveBeenCalledWith(
    expect.objectContaining({ inheritsVacancyCharges: expected }),
  );
});

test.each([
  ["residents", "No residents yet"],
  ["staff", "No staff yet"],
])("the empty %s list shows %s", async (section, expected) => {
  mockResponse("get", "/users", buildPage([]));

  await renderRoute(`/people?section=${section}`, MANAGER);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
