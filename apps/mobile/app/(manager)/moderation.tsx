export { ModerationScreen as default } from "@/features/reports/moderation-screen";
