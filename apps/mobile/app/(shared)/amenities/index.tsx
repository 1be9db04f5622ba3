export { AmenityListScreen as default } from "@/features/amenities/amenity-list-screen";
