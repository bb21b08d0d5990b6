import { buildPdfHtml } from "./pdfHtml";

it("keeps markup as text in every part of a document", () => {
  const markup = "<img src=x>";

  const html = buildPdfHtml({
    title: markup,
    details: [[markup, markup]],
    table: { columns: [{ title: markup }], rows: [[markup]] },
  });

  expect(html).not.toContain("<img");
});
