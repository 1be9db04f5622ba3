export { QueueScreen as default } from "@/features/gate-offline/queue-screen";
