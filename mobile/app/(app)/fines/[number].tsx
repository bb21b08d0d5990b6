export { FineListScreen as default } from "@/features/fines/FineListScreen";
