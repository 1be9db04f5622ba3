export { UserFormScreen as default } from "@/features/people/user-form-screen";
