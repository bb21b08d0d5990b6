export { HistorySearchScreen as default } from "@/features/history/HistorySearchScreen";
