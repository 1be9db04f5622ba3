export { NotificationSettingsScreen as default } from "@/features/settings/notification-settings-screen";
