export { PromptScreen as default } from "@/features/entry-requests/prompt-screen";
