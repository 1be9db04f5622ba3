export { AmenityScreen as default } from "@/features/amenities/amenity-screen";
