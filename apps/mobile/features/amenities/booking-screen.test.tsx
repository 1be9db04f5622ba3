import { waitFor } from "@testing-library/react-native";

import type { BookingResponse } from "@/lib/api/types";
import { mockResponse } from "@/testing/mock-server";
import { renderRoute } from "@/testing/render-route";

const CANCELLED_BOOKING: BookingResponse = {
  id: "booking-1",
  amenityId: "amenity-1",
  amenityName: "Tennis court",
  amenityIllustration: "tennis",
  unitId: "unit-1",
  unitLabel: "B12",
  residentName: "Ada Okafor",
  startsAt: "2027-01-09T15:00:00Z",
  endsAt: "2027-01-09T16:00:00Z",
  status: "cancelled",
  isCancelledByManager: true,
};

test("marks a cancellation's notification as read when the booking is opened", async () => {
  mockResponse("get", "/bookings/booking-1", CANCELLED_BOOKING);
  mockResponse("get", "/notifications/summary", { unreadCount: 1 });
  const onRead = mockResponse("post", "/notifications/read", null);

  await renderRoute("/bookings/booking-1", { role: "resident" });

  await waitFor(() => expect(onRead).toHaveBeenCalledWith({ sourceId: "booking-1" }));
});
