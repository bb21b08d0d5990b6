export { EmailScreen as default } from "@/features/more/EmailScreen";
