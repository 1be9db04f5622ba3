export { BlockedUsersScreen as default } from "@/features/blocks/blocked-users-screen";
