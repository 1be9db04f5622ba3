export { EstatePaymentsScreen as default } from "@/features/billing/estate-payments-screen";
