export { DevicesScreen as default } from "@/features/more/DevicesScreen";
