export { ProviderListScreen as default } from "@/features/providers/ProviderListScreen";
