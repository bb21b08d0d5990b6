export { ProviderPaymentScreen as default } from "@/features/providers/ProviderPaymentScreen";
