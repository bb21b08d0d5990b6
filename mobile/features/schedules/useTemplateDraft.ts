import { useLocalSearchParams } from "expo-router";

import { useGetTransaction, useListTemplates } from "@/api/generated/endpoints";
import type { Template, Transaction } from "@/api/generated/endpoints.schemas";
import type { ApiError } from "@/api/errors";

import type { Payee } from "./PayeeRow";

/** A saved template, or one that a transaction suggests and that has no id yet. */
export type TemplateDraft = Payee & { id?: string };

interface TemplateDraftQuery {
  data: { templates: Template[]; draft: TemplateDraft | undefined } | undefined;
  error: ApiError | null;
  refetch: () => unknown;
}

function convertTransaction(transaction: Transaction, templates: Template[]): TemplateDraft {
  const { counterparty, destination, category, accountNumber, amount } = transaction;
  const savedTemplate = templates.find(
    (template) =>
      template.accountNumber === accountNumber &&
      template.destination.providerId === destination.providerId,
  );
  const name = savedTemplate?.name ?? counterparty.slice(0, 40);
  return { id: savedTemplate?.id, name, destination, category, accountNumber, amount };
}

/** The template that the route's `templateId` or `transactionId` stands for. */
export function useTemplateDraft(): TemplateDraftQuery {
  const { templateId, transactionId = "" } = useLocalSearchParams<{
    templateId?: string;
    transactionId?: string;
  }>();
  const templates = useListTemplates();
  const transaction = useGetTransaction(transactionId);
  if (!templates.data) return { ...templates, data: undefined };
  if (transactionId && !transaction.data) return { ...transaction, data: undefined };
  const draft = transaction.data
    ? convertTransaction(transaction.data, templates.data)
    : templates.data.find((item) => item.id === templateId);
  return { ...templates, data: { templates: templates.data, draft } };
}
