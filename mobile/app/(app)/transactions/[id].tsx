export { TransactionScreen as default } from "@/features/payment/TransactionScreen";
