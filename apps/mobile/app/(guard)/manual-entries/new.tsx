export { ManualEntryScreen as default } from "@/features/manual-entries/manual-entry-screen";
