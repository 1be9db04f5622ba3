export { EntryLogScreen as default } from "@/features/entries/entry-log-screen";
