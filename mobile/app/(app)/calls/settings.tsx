export { CallSettingsScreen as default } from "@/features/calls/CallSettingsScreen";
