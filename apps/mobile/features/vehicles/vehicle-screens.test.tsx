import { screen } from "@testing-library/react-native";

import type { VehicleResponse } from "@/lib/api/types";
import { buildPage } from "@/testing/factories";
import { mockApiError, mockResponse } from "@/testing/mock-server";
import { renderRoute, type TestUser } from "@/testing/render-route";

const VEHICLE: VehicleResponse = {
  id: "vehicle-1",
  unitId: "unit-1",
  unitLabel: "B12",
  kind: "car",
  plate: "LND 123 AB",
  description: null,
};

async function lookUpPlate(matches: VehicleResponse[]): Promise<TestUser> {
  mockResponse("get", "/vehicles/lookup", buildPage(matches));
  const user = await renderRoute("/vehicle-lookup", { role: "guard" });
  await user.type(screen.getByLabelText("Vehicle plate"), "lnd123ab", { submitEditing: true });
  return user;
}

test("shows a duplicate plate's error in the form", async () => {
  mockApiError("post", "/vehicles", 409, "vehicleAlreadyListed", "plate");
  const user = await renderRoute("/vehicles/new", { role: "resident" });

  await user.type(screen.getByLabelText("Vehicle plate"), "LND 123 AB");
  await user.press(screen.getByRole("button", { name: "Save vehicle" }));

  expect(await screen.findByText("Your household already lists this plate.")).toBeOnTheScreen();
});

test("says that no household lists an unknown plate", async () => {
  await lookUpPlate([]);

  expect(await screen.findByText("No household lists LND123AB")).toBeOnTheScreen();
});

test("warns when two households list the plate", async () => {
  await lookUpPlate([VEHICLE, { ...VEHICLE, id: "vehicle-2", unitLabel: "C4" }]);

  expect(await screen.findByText("More than one household lists this plate.")).toBeOnTheScreen();
});

test("removes the result when the plate is edited", async () => {
  const user = await lookUpPlate([VEHICLE]);
  await screen.findByText("B12");

  await user.type(screen.getByLabelText("Vehicle plate"), "C");

  expect(screen.queryByText("B12")).toBeNull();
});

test("has no Look up button while the plate's result is shown", async () => {
  await lookUpPlate([VEHICLE]);

  await screen.findByText("B12");

  expect(screen.queryByRole("button", { name: "Look up" })).toBeNull();
});
