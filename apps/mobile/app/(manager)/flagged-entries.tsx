export { FlaggedEntriesScreen as default } from "@/features/entries/flagged-entries-screen";
