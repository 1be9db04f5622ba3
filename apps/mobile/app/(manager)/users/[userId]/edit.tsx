export { UserEditScreen as default } from "@/features/people/user-edit-screen";
