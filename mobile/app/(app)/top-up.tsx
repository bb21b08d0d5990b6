export { TopUpScreen as default } from "@/features/balances/TopUpScreen";
