export { StaffScreen as default } from "@/features/household-staff/staff-screen";
