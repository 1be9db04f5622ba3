import { randomUUID } from "node:crypto";

import type { AmenityResponse, BookingResponse } from "@/lib/api/types";

import {
  fillField,
  findText,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/actions";
import { getTomorrow, submitClosedDate } from "../support/amenities";
import type { TestEstate } from "../support/estate";
import { expect, test } from "../support/fixtures";

/** Books the only slot of an amenity that opens on tomorrow's weekday. */
async function createBooking(estate: TestEstate) {
  const resident = await estate.addResident();
  const weekday = new Date(getTomorrow()).getUTCDay() || 7;
  const amenity = await estate.manager.api.post<AmenityResponse>("/amenities", {
    id: randomUUID(),
    name: "Tennis court",
    illustration: "tennis",
    openingHours: [{ weekday, openingMinute: 540, closingMinute: 600 }],
    slotMinutes: 60,
    slotCapacity: 1,
    maxAdvanceDays: 7,
    maxUpcomingBookings: 2,
  });
  const booking = await resident.api.post<BookingResponse>("/bookings", {
    id: randomUUID(),
    amenityId: amenity.id,
    startsAt: `${getTomorrow()}T09:00:00+01:00`,
  });
  return { resident, booking };
}

test("a resident books a new amenity, and the guard sees the booking", async ({
  estate,
  openApp,
}) => {
  const managerApp = await openApp(estate.manager, "/amenities");
  const residentApp = await openApp(await estate.addResident(), "/amenities");
  const guardApp = await openApp(await estate.addGuard(), "/bookings");
  await pressButton(guardApp, "Next day");
  await pressButton(managerApp, "Add an amenity");
  await fillField(managerApp, "Name", "Swimming pool");
  await pressButton(managerApp, "Save");

  await pressButton(residentApp, /Swimming pool/);
  await residentApp.getByRole("radiogroup", { name: "Day" }).getByRole("radio").nth(1).click();
  await selectOption(residentApp, "09:00 to 10:00");
  await pressButton(residentApp, "Book 09:00 to 10:00");

  await expect(findText(residentApp, "Your booking")).toBeVisible();
  await expect(findText(guardApp, "B12 · Swimming pool")).toBeVisible();
});

test("a cancellation frees the slot on another resident's screen", async ({ estate, openApp }) => {
  const { resident, booking } = await createBooking(estate);
  const otherResident = await estate.addResident("Kunle Balogun", "C4");
  const otherApp = await openApp(otherResident, `/amenities/${booking.amenityId}`);
  const residentApp = await openApp(resident, "/amenities?section=upcoming");
  await findText(otherApp, "Taken").waitFor();

  await pressButton(residentApp, /Tennis court/);
  await pressButton(residentApp, "Cancel booking");
  await pressSheetButton(residentApp, "Cancel booking");

  await expect(otherApp.getByRole("radio", { name: "09:00 to 10:00 · Free" })).toBeEnabled();
});

test("the manager cancels one booking from the day's list", async ({ estate, openApp }) => {
  const { resident, booking } = await createBooking(estate);
  const residentApp = await openApp(resident, `/bookings/${booking.id}`);
  const managerApp = await openApp(estate.manager, "/bookings");
  await pressButton(managerApp, "Next day");

  await pressButton(managerApp, "Cancel the booking of Ada Okafor");
  await pressSheetButton(managerApp, "Cancel booking");

  await expect(findText(managerApp, "No bookings on this day")).toBeVisible();
  await expect(findText(residentApp, "The estate office cancelled this booking.")).toBeVisible();
});

test("closing a date cancels its booking after the manager confirms", async ({
  estate,
  openApp,
}) => {
  const { resident, booking } = await createBooking(estate);
  const residentApp = await openApp(resident, `/bookings/${booking.id}`);
  const managerApp = await openApp(estate.manager, "/amenities");
  await pressButton(managerApp, /Tennis court/);

  await submitClosedDate(managerApp, getTomorrow());
  await expect(findText(managerApp, "Ada Okafor · B12")).toBeVisible();
  await pressSheetButton(managerApp, "Save and cancel bookings");

  await expect(findText(managerApp, "Add an amenity")).toBeVisible();
  await expect(findText(residentApp, "Cancelled")).toBeVisible();
});
