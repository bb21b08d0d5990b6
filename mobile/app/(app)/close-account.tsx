export { CloseAccountScreen as default } from "@/features/security/CloseAccountScreen";
