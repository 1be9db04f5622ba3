export { HouseholdMembersScreen as default } from "@/features/settings/household-members-screen";
