import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type MutationHandlers, useApiMutation } from "@/hooks/use-api-mutation";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useRealtimeInvalidation, useRecordRoom } from "@/hooks/use-realtime";
import { cancelBooking, createAmenity, createBooking, updateAmenity } from "@/lib/api/generated";
import {
  getAmenityOptions,
  getBookingOptions,
  listAmenitiesInfiniteOptions,
  listBookingsInfiniteOptions,
  listScheduledBookingsInfiniteOptions,
  listSlotsOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import type { OperationName } from "@/lib/api/invalidation";
import type {
  AmenityResponse,
  AmenityUpdateResponse,
  BookingResponse,
  CreateAmenityRequest,
  CreateBookingRequest,
  UpdateAmenityRequest,
} from "@/lib/api/types";

const BOOKING_OPERATIONS: OperationName[] = ["listBookings", "getBooking", "listSlots"];

/** A change to an amenity's schedule can also cancel bookings. */
function useBookingInvalidation(operation: OperationName): void {
  useRealtimeInvalidation("amenity.changed", [operation]);
  useRealtimeInvalidation("booking.changed", [operation]);
}

export function useAmenitiesQuery() {
  useRealtimeInvalidation("amenity.changed", ["listAmenities"]);
  return usePagedQuery(listAmenitiesInfiniteOptions());
}

export function useAmenityQuery(amenityId: string) {
  useRealtimeInvalidation("amenity.changed", ["getAmenity"]);
  return useQuery(getAmenityOptions({ path: { amenity_id: amenityId } }));
}

export function useSlotsQuery(amenityId: string, date: string) {
  useRecordRoom("amenity", amenityId, ["listSlots"]);
  useBookingInvalidation("listSlots");
  return useQuery({
    ...listSlotsOptions({ path: { amenity_id: amenityId }, query: { date } }),
    meta: { persist: false },
  });
}

export function useBookingsQuery(isPast: boolean) {
  useBookingInvalidation("listBookings");
  return usePagedQuery(listBookingsInfiniteOptions({ query: { isPast } }));
}

export function useScheduledBookingsQuery(date: string, amenityId: string | undefined) {
  useBookingInvalidation("listScheduledBookings");
  return usePagedQuery(listScheduledBookingsInfiniteOptions({ query: { date, amenityId } }));
}

export function useBookingQuery(bookingId: string) {
  useBookingInvalidation("getBooking");
  return useQuery(getBookingOptions({ path: { booking_id: bookingId } }));
}

/** Returns a function that caches a booking, so that it can be shown offline. */
export function useCacheBooking(): (booking: BookingResponse) => void {
  const queryClient = useQueryClient();
  return (booking) => {
    const { queryKey } = getBookingOptions({ path: { booking_id: booking.id } });
    queryClient.setQueryData(queryKey, booking);
  };
}

export function useCreateBookingMutation(handlers: MutationHandlers<BookingResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateBookingRequest) => createBooking({ body }),
    failureMessage: t("bookings.createFailed"),
    invalidates: BOOKING_OPERATIONS,
    ...handlers,
  });
}

export function useCancelBookingMutation(bookingId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  const cacheBooking = useCacheBooking();
  return useApiMutation<BookingResponse>({
    sendRequest: () => cancelBooking({ path: { booking_id: bookingId } }),
    failureMessage: t("bookings.cancelFailed"),
    invalidates: [...BOOKING_OPERATIONS, "listScheduledBookings"],
    onSuccess: (booking) => {
      cacheBooking(booking);
      onSuccess();
    },
  });
}

export function useCreateAmenityMutation(handlers: MutationHandlers<AmenityResponse>) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: CreateAmenityRequest) => createAmenity({ body }),
    failureMessage: t("amenities.form.saveFailed"),
    invalidates: ["listAmenities"],
    ...handlers,
  });
}

export function useUpdateAmenityMutation(
  amenityId: string,
  handlers: MutationHandlers<AmenityUpdateResponse>,
) {
  const { t } = useTranslation();
  return useApiMutation({
    sendRequest: (body: UpdateAmenityRequest) =>
      updateAmenity({ path: { amenity_id: amenityId }, body }),
    failureMessage: t("amenities.form.saveFailed"),
    invalidates: ["listAmenities", "getAmenity", "listScheduledBookings"],
    ...handlers,
  });
}
