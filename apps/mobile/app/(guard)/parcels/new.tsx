export { ParcelFormScreen as default } from "@/features/parcels/parcel-form-screen";
