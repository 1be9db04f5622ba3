export { CheckResultScreen as default } from "@/features/gate/check-result-screen";
