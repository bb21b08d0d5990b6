export { TemplateListScreen as default } from "@/features/schedules/TemplateListScreen";
