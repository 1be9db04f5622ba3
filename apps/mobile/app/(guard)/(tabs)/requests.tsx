export { RequestsScreen as default } from "@/features/entry-requests/requests-screen";
