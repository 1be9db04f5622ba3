export { NewAmenityScreen as default } from "@/features/amenities/amenity-form-screen";
