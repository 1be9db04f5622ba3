export { ManagerMoreScreen as default } from "@/features/shell/manager-more-screen";
