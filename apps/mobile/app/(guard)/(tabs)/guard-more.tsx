export { GuardMoreScreen as default } from "@/features/shell/guard-more-screen";
