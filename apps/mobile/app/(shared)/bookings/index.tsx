export { BookingScheduleScreen as default } from "@/features/amenities/booking-schedule-screen";
