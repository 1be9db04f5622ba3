export { ChargeScreen as default } from "@/features/billing/charge-screen";
