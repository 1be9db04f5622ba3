export { OnDutyScreen as default } from "@/features/shifts/on-duty-screen";
