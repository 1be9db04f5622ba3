export { BoardScreen as default } from "@/features/maintenance/board-screen";
