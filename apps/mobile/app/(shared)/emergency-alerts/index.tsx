export { AlertListScreen as default } from "@/features/emergency-alerts/alert-list-screen";
