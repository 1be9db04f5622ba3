export { RequestFormScreen as default } from "@/features/entry-requests/request-form-screen";
