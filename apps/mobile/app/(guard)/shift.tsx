export { ShiftScreen as default } from "@/features/shifts/shift-screen";
