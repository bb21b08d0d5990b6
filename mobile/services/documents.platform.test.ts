import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

import { deviceDocumentService } from "./documents";

jest.mock("expo-print");
jest.mock("expo-sharing");

it("shares the printed file under the document's name", async () => {
  const printedFile = new File(Paths.cache, "print.pdf");
  printedFile.create();
  jest.mocked(Print.printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await deviceDocumentService.sharePdf({ html: "<p>Receipt</p>", fileName: "receipt.pdf" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/documents\/receipt\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

it("erases the last shared file", async () => {
  const file = new File(Paths.cache, "documents", "usage.pdf");
  file.create({ intermediates: true });

  deviceDocumentService.eraseDocuments();

  expect(file.exists).toBe(false);
});
