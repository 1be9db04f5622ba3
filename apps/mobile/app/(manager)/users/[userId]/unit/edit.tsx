export { MoveResidentScreen as default } from "@/features/people/move-resident-screen";
