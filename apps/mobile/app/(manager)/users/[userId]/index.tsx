export { UserScreen as default } from "@/features/people/user-screen";
