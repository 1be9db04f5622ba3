export { SchedulesScreen as default } from "@/features/billing/schedules-screen";
