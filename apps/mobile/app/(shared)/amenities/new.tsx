import { NewAmenityScreen } from "@/features/amenities/amenity-form-screen";
import { restrictToRole } from "@/features/shell/restrict-to-role";

export default restrictToRole("manager", NewAmenityScreen);
