export { BatchScreen as default } from "@/features/billing/batch-screen";
