export { RequestScreen as default } from "@/features/maintenance/request-screen";
