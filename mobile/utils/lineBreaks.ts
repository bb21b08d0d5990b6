/** Replaces each space with a no-break space, so that `text` stays on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}
