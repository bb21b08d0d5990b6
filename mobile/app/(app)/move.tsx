export { MoveScreen as default } from "@/features/balances/MoveScreen";
