/** The HTML of every PDF. It takes text only, and escapes all of it. */
import { COLOR_SCHEMES } from "@/constants/theme";

import { i18n } from "./i18n";

export interface PdfContent {
  title: string;
  /** Label and value pairs under the title. */
  details: [string, string][];
  table?: { columns: { title: string; isNumeric?: boolean }[]; rows: string[][] };
}

const colors = COLOR_SCHEMES.light;
const STYLES = `
  @page { margin: 36pt; }
  body { margin: 0; color: ${colors.text}; font: 10pt/1.4 -apple-system, Roboto, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline;
    padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  h1, header b { margin: 0; font-size: 18pt; }
  table { width: 100%; margin-top: 14pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 4pt; border-bottom: 0.5pt solid ${colors.fieldBorder}; text-align: left; }
  th { color: ${colors.muted}; font-weight: normal; }
  thead th { border-bottom: 1pt solid ${colors.text}; color: ${colors.text}; font-weight: bold; }
  .details td { font-weight: bold; }
  .details + table { margin-top: 24pt; }
  .numeric { text-align: right; font-variant-numeric: tabular-nums; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCell(tag: "th" | "td", text: string, isNumeric = false): string {
  return `<${tag}${isNumeric ? ' class="numeric"' : ""}>${escapeHtml(text)}</${tag}>`;
}

function renderTable({ columns, rows }: NonNullable<PdfContent["table"]>): string {
  const head = columns.map((column) => renderCell("th", column.title, column.isNumeric)).join("");
  const body = rows.map((row) => {
    const cells = row.map((text, index) => renderCell("td", text, columns[index]?.isNumeric));
    return `<tr>${cells.join("")}</tr>`;
  });
  return `<table><thead><tr>${head}</tr></thead><tbody>${body.join("")}</tbody></table>`;
}

export function buildPdfHtml({ title, details, table }: PdfContent): string {
  const detailRows = details.map(
    ([label, value]) => `<tr>${renderCell("th", label)}${renderCell("td", value, true)}</tr>`,
  );
  return `<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">
<style>${STYLES}</style></head><body>
<header><h1>${escapeHtml(title)}</h1><b>Navo</b></header>
<table class="details">${detailRows.join("")}</table>${table ? renderTable(table) : ""}</body></html>`;
}
