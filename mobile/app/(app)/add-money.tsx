export { AddMoneyScreen as default } from "@/features/balances/AddMoneyScreen";
