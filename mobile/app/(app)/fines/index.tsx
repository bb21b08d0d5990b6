export { FinesScreen as default } from "@/features/fines/FinesScreen";
