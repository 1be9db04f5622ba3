export { RequestListScreen as default } from "@/features/maintenance/request-list-screen";
