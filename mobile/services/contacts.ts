export type ContactsService = object;

export const deviceContactsService: ContactsService = {};
