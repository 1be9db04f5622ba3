export { EditAmenityScreen as default } from "@/features/amenities/amenity-form-screen";
