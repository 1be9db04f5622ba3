export { NewAnnouncementScreen as default } from "@/features/forum/topic-form-screens";
