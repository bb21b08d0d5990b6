export { AppStack as default } from "@/features/shell/AppStack";

export const unstable_settings = { anchor: "sign-in" };
