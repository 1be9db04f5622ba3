export { SettingsTabScreen as default } from "@/features/settings/settings-screen";
