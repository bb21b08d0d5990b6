export { PinResetScreen as default } from "@/features/pin/PinResetScreen";
