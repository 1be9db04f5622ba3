export { StatementScreen as default } from "@/features/billing/statement-screen";
