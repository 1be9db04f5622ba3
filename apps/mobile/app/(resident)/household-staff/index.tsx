export { StaffListScreen as default } from "@/features/household-staff/staff-list-screen";
