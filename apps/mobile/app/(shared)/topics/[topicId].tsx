export { TopicScreen as default } from "@/features/forum/topic-screen";
