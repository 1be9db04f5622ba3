// The payment screen replaces this one. Across groups, that would replace the resident's whole stack.
export { CheckoutScreen as default } from "@/features/payments/checkout-screen";
