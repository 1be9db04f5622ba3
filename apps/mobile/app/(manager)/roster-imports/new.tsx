export { RosterImportScreen as default } from "@/features/roster/roster-import-screen";
