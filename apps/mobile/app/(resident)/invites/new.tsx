export { InviteFormScreen as default } from "@/features/invites/invite-form-screen";
