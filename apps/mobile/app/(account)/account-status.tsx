export { AccountStatusScreen as default } from "@/features/auth/account-status-screen";
