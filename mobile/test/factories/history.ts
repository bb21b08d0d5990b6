import type {
  HistoryPage,
  Schedule,
  Template,
  Transaction,
} from "@/api/generated/endpoints.schemas";

/** Each transaction must have its own category. */
export function createHistoryPage(items: Transaction[]): HistoryPage {
  const totals = items.map(({ category, total }) => ({ category, total }));
  return { items, nextCursor: null, totals, previousTotals: [] };
}

export const TEMPLATE: Template = {
  id: "template-1",
  name: "Flat",
  destination: {
    type: "provider",
    providerId: "electricity",
    fieldValues: { accountNumber: "10427788" },
  },
  category: "utilities",
  counterparty: "Electricity",
  accountNumber: "10427788",
  amount: null,
};

export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    ...TEMPLATE,
    id: "schedule-1",
    templateId: TEMPLATE.id,
    frequency: "monthly",
    nextRun: "2027-01-15",
    mode: "fixed",
    amount: "40.00",
    status: "active",
    problem: null,
    firstShortfallOn: null,
    ...overrides,
  };
}
