export { RequestFormScreen as default } from "@/features/maintenance/request-form-screen";
