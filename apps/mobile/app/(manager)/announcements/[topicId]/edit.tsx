export { EditAnnouncementScreen as default } from "@/features/forum/topic-form-screens";
