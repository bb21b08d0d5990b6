import type { ContactsService } from "@/services/contacts";

export const fakeContactsService: ContactsService = {};
