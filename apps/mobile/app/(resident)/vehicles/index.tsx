export { VehicleListScreen as default } from "@/features/vehicles/vehicle-list-screen";
