export { BookingScreen as default } from "@/features/amenities/booking-screen";
