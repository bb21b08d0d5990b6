export { QrScannerScreen as default } from "@/features/qr/QrScannerScreen";
