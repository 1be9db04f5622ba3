export { ConversationsTabScreen as default } from "@/features/messages/conversations-screen";
