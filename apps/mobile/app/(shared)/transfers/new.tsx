// The payment screen replaces this one. Across groups, that would replace the resident's whole stack.
export { TransferFormScreen as default } from "@/features/payments/transfer-form-screen";
