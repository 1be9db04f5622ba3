export { SendAlertScreen as default } from "@/features/emergency-alerts/send-alert-screen";
