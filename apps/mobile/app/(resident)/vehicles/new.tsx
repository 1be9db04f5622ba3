export { VehicleFormScreen as default } from "@/features/vehicles/vehicle-form-screen";
