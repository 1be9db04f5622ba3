// The topic screen replaces this one. Across groups, that would replace the manager's whole stack.
export { NewAnnouncementScreen as default } from "@/features/forum/topic-form-screens";
