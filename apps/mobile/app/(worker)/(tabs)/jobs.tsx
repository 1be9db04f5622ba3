export { AssignedRequestsScreen as default } from "@/features/maintenance/assigned-requests-screen";
