export { NumberScannerScreen as default } from "@/features/transfer/NumberScannerScreen";
