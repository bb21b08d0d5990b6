export { AddLineScreen as default } from "@/features/lines/AddLineScreen";
