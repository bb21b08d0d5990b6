declare module "moment/locale/*";
