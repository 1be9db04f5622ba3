import type { BookingPage, BookingResponse } from "@/lib/api/types";

import { findText, pressButton, selectOption } from "../support/actions";
import { getTomorrow, submitClosedDate } from "../support/amenities";
import {
  captureScreen,
  DETAIL_STATES,
  selectSeedUser,
  STATIC_STATES,
} from "../support/screenshots";

const getResident = selectSeedUser("ada");
const getManager = selectSeedUser("ngozi");

async function findNextBooking(): Promise<BookingResponse> {
  const { api } = await getResident();
  const [booking] = (await api.get<BookingPage>("/bookings")).items;
  if (!booking) throw new Error("the seed has no upcoming booking for key=ada");
  return booking;
}

async function getAmenityPath(): Promise<string> {
  return `/amenities/${(await findNextBooking()).amenityId}`;
}

captureScreen({ name: "resident/amenities", getUser: getResident, path: "/amenities" });
captureScreen({
  name: "resident/bookings",
  getUser: getResident,
  path: "/amenities?section=upcoming",
});
captureScreen({ name: "resident/amenity", getUser: getResident, path: getAmenityPath });
captureScreen({
  name: "resident/amenity-slot",
  getUser: getResident,
  path: getAmenityPath,
  interact: (page) => selectOption(page, "20:00 to 21:00"),
  states: STATIC_STATES,
});
captureScreen({
  name: "resident/booking",
  getUser: getResident,
  path: async () => `/bookings/${(await findNextBooking()).id}`,
  states: DETAIL_STATES,
});
captureScreen({ name: "guard/bookings", getUser: selectSeedUser("musa"), path: "/bookings" });
captureScreen({
  name: "manager/bookings",
  getUser: getManager,
  path: "/bookings",
  interact: (page) => pressButton(page, "Next day"),
  states: STATIC_STATES,
});
captureScreen({ name: "manager/amenities", getUser: getManager, path: "/amenities" });
captureScreen({
  name: "manager/amenity-form",
  getUser: getManager,
  path: "/amenities/new",
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/amenity-editor",
  getUser: getManager,
  path: async () => `${await getAmenityPath()}/edit`,
  states: DETAIL_STATES,
});
captureScreen({
  name: "manager/amenity-hours",
  getUser: getManager,
  path: "/amenities/new",
  interact: (page) => page.getByRole("checkbox", { name: "Sunday" }).click(),
  states: STATIC_STATES,
});
captureScreen({
  name: "manager/amenity-cancellations",
  getUser: getManager,
  path: async () => `${await getAmenityPath()}/edit`,
  interact: async (page) => {
    await submitClosedDate(page, getTomorrow());
    await findText(page, /^This cancels/).waitFor();
  },
  states: STATIC_STATES,
});
