export { ParcelScreen as default } from "@/features/parcels/parcel-screen";
