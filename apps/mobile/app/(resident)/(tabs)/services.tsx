export { ServicesScreen as default } from "@/features/home/services-screen";
