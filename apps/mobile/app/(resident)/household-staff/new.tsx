export { StaffFormScreen as default } from "@/features/household-staff/staff-form-screen";
