export { WorkerListScreen as default } from "@/features/workers/worker-list-screen";
