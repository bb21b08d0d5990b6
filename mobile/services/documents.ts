import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

export interface PdfDocument {
  html: string;
  fileName: string;
}

export interface DocumentService {
  /** Renders the document to a PDF file and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
  eraseDocuments(): void;
}

const A4_POINTS = { width: 595, height: 842 };
// iOS takes margins here; Android takes them from the document's @page rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const getDirectory = (): Directory => new Directory(Paths.cache, "documents");

function eraseDocuments(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const deviceDocumentService: DocumentService = {
  eraseDocuments,
  async sharePdf({ html, fileName }) {
    // The receiving app reads the file after the sheet closes, so it is deleted at the next share.
    eraseDocuments();
    const directory = getDirectory();
    directory.create();

    const { uri } = await Print.printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
    const file = new File(directory, fileName);
    await new File(uri).move(file);
    await Sharing.shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
