import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/errors";
import { useServices } from "@/context/environment";
import { buildPdfHtml, type PdfContent } from "@/utils/pdfHtml";
import { showErrorToast } from "@/utils/toasts";

type PdfFile = PdfContent & { fileName: string };

/** Builds a PDF on the phone and opens the share sheet. `buildFile` may fetch what it needs. */
export function usePdfSharing(buildFile: () => PdfFile | Promise<PdfFile>): {
  share: () => void;
  isSharing: boolean;
} {
  const { t } = useTranslation();
  const { documents } = useServices();
  const sharing = useMutation({
    mutationFn: async () => {
      const { fileName, ...content } = await buildFile();
      await documents.sharePdf({ fileName, html: buildPdfHtml(content) });
    },
    onError: (error: Error) =>
      showErrorToast(error instanceof ApiError ? error.message : t("common.pdfError")),
  });
  return { share: () => sharing.mutate(), isSharing: sharing.isPending };
}
