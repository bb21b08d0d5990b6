import type { DocumentService } from "@/services/documents";

/** Shows the document in a dialog that stands in for the system share sheet. */
export const fakeDocumentService: DocumentService = {
  // No file is written.
  eraseDocuments() {},
  async sharePdf({ html, fileName }) {
    const dialog = document.createElement("dialog");
    dialog.setAttribute("aria-label", "Share sheet");
    dialog.style.cssText = "width: 340px; border: 0; border-radius: 14px; font-family: sans-serif";
    const preview = Object.assign(document.createElement("iframe"), {
      srcdoc: html,
      title: fileName,
    });
    preview.style.cssText = "width: 100%; height: 60vh; margin: 12px 0; border: 1px solid #ddd";
    const closeButton = Object.assign(document.createElement("button"), { textContent: "Close" });
    closeButton.onclick = () => dialog.remove();
    dialog.append(fileName, preview, closeButton);
    document.body.append(dialog);
    dialog.showModal();
  },
};
