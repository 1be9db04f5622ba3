export { BatchFormScreen as default } from "@/features/billing/batch-form-screen";
