export { QrPaymentScreen as default } from "@/features/qr/QrPaymentScreen";
