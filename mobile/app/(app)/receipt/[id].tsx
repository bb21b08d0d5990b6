export { ReceiptScreen as default } from "@/features/payment/ReceiptScreen";
