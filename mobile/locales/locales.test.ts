import { en } from "./en";
import { ru } from "./ru";
import { tg } from "./tg";

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages: object, prefix = ""): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Each key without its plural suffix, followed by its placeholders. */
function listSignatures(messages: object): Set<string> {
  return new Set(
    flattenMessages(messages).map(([key, text]) => {
      const placeholders = [...text.matchAll(/{{\w+}}/g)].map(String).sort();
      return (
        key.replace(PLURAL_SUFFIX, "") +
        placeholders.filter((name) => name !== "{{count}}").join("")
      );
    }),
  );
}

it.each([
  ["ru", ru],
  ["tg", tg],
])("%s has the keys and placeholders of en", (_language, messages) => {
  expect(listSignatures(messages)).toEqual(listSignatures(en));
});

it.each([
  ["en", en, ["one", "other"]],
  ["ru", ru, ["one", "few", "many", "other"]],
  ["tg", tg, ["one", "other"]],
])("%s has every plural form", (_language, messages, forms) => {
  const keys = flattenMessages(messages).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});
