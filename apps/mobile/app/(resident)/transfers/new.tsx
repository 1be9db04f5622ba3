export { TransferFormScreen as default } from "@/features/payments/transfer-form-screen";
