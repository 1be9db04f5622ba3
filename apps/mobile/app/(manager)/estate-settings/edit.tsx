export { EstateSettingsScreen as default } from "@/features/estate-settings/estate-settings-screen";
