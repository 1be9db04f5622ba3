export { AlertScreen as default } from "@/features/emergency-alerts/alert-screen";
