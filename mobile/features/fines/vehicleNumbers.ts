import { z } from "zod/v3";

import { i18n } from "@/utils/i18n";

const CYRILLIC_LETTERS = "АВЕКМНОРСТУХ";
const LATIN_LETTERS = "ABEKMHOPCTYX";
const PLATE_PATTERN = /^\d{3,4}[A-Z]{2}\d{2}$/;
const LICENCE_PATTERN = /^[A-Z]{2}\d{6,7}$/;

export function isPlate(number: string): boolean {
  return PLATE_PATTERN.test(number);
}

/** A plate or a licence number. Cyrillic letters count as the Latin ones that they look like. */
export const vehicleNumberSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/[\s-]/g, "")
      .toUpperCase()
      .replace(/[А-Я]/g, (letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter),
  )
  .refine(
    (number) => isPlate(number) || LICENCE_PATTERN.test(number),
    () => ({ message: i18n.t("fines.numberInvalid") }),
  );
