export { CashbackScreen as default } from "@/features/cashback/CashbackScreen";
