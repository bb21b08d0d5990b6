export { LinesScreen as default } from "@/features/lines/LinesScreen";
