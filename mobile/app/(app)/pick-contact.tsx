export { ContactPickerScreen as default } from "@/features/contacts/ContactPickerScreen";
