export { ParcelListScreen as default } from "@/features/parcels/parcel-list-screen";
