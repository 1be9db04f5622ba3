export { VisitorsScreen as default } from "@/features/invites/visitors-screen";
