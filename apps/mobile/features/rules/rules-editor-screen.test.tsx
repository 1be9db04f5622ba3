import { screen } from "@testing-library/react-native";

import { NOW } from "@/testing/factories";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

const RULES = { sections: [{ id: "1", title: "Visitors", body: "Send a pass." }], updatedAt: NOW };

async function renderEditedRules(body: string): Promise<TestUser> {
  mockResponse("get", "/rules", RULES);
  const user = await renderRoute("/rules/edit", { role: "manager" });
  await user.paste(await screen.findByLabelText("Text of section 1"), body);
  return user;
}

test("the preview shows the unpublished text", async () => {
  const user = await renderEditedRules("No guests after midnight.");

  await user.press(screen.getByRole("tab", { name: "Preview" }));

  expect(screen.getByText("No guests after midnight.")).toBeOnTheScreen();
});

test("a rejected publication reports the other edit and keeps the text", async () => {
  const user = await renderEditedRules("No guests after midnight.");
  mockApiError("put", "/rules", 409, "rulesEditConflict");
  mockResponse("get", "/rules", { sections: [], updatedAt: "2027-01-09T13:06:00Z" });

  await user.press(screen.getByRole("button", { name: "Publish rules" }));
  await screen.findByText(/^Another manager has just changed the rules/);

  expect(screen.getByLabelText("Text of section 1")).toHaveDisplayValue(
    "No guests after midnight.",
  );
});

test("publishing a blank section from the preview shows the field's error", async () => {
  const user = await renderEditedRules(" ");
  await user.press(screen.getByRole("tab", { name: "Preview" }));

  await user.press(screen.getByRole("button", { name: "Publish rules" }));

  expect(await screen.findByText("Write the rule, or remove this section.")).toBeOnTheScreen();
});

test("opens on a blank section when the estate has no rules", async () => {
  mockResponse("get", "/rules", { sections: [], updatedAt: null });

  await renderRoute("/rules/edit", { role: "manager" });

  expect(await screen.findByLabelText("Heading of section 1")).toHaveDisplayValue("");
});

test("a resident has no edit button", async () => {
  mockResponse("get", "/rules", RULES);

  await renderRoute("/rules", { role: "resident" });
  await screen.findByText("Last updated 9 Jan");

  expect(screen.queryByRole("button", { name: "Edit rules" })).not.toBeOnTheScreen();
});
