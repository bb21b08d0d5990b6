export { PackagesScreen as default } from "@/features/lines/PackagesScreen";
