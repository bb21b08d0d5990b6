export { CardListScreen as default } from "@/features/cards/CardListScreen";
