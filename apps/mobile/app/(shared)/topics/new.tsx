export { NewTopicScreen as default } from "@/features/forum/topic-form-screens";
