export { ProfileFormScreen as default } from "@/features/settings/profile-form-screen";
