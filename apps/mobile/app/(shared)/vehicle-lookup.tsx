export { VehicleLookupScreen as default } from "@/features/vehicles/vehicle-lookup-screen";
