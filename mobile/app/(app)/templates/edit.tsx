export { TemplateScreen as default } from "@/features/schedules/TemplateScreen";
