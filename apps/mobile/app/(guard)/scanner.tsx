export { ScannerScreen as default } from "@/features/gate/scanner-screen";
