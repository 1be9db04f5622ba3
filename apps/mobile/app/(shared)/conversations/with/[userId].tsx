export { ConversationScreen as default } from "@/features/messages/conversation-screen";
