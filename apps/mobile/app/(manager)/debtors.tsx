export { DebtorSearchScreen as default } from "@/features/billing/debtor-search-screen";
