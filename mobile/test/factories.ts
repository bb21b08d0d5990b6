import type { Home, Provider, Quote, Tokens, Transaction } from "@/api/generated/endpoints.schemas";

export const MSISDN = "+992901234567";
export const TOKENS: Tokens = {
  accountId: "account-1",
  accessToken: "access-1",
  refreshToken: "refresh-1",
};

export function getFutureTime(seconds: number): string {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export function createHome({
  balance = "100.00",
  ...overrides
}: Partial<Home> & { balance?: string } = {}): Home {
  const { accountId } = TOKENS;
  const expiresAt = "2027-01-28T18:59:00Z";
  return {
    line: {
      msisdn: MSISDN,
      accountId,
      label: null,
      isPrimary: true,
      tariffName: "Smart 60",
      phoneBalance: "48.20",
      nextFee: { amount: "60.00", dueOn: "2027-01-28" },
      updatedAt: getFutureTime(0),
      isStale: false,
    },
    packages: [
      { id: "data", type: "data", unit: "MB", total: 20480, remaining: 12480, expiresAt },
      { id: "voice", type: "voice", unit: "min", total: 500, remaining: 412, expiresAt },
    ],
    wallet: { id: accountId, accountId, balance, cashbackBalance: "18.75", currency: "TJS" },
    ...overrides,
  };
}

export const ELECTRICITY: Provider = {
  id: "electricity",
  name: "Electricity",
  category: "utilities",
  fields: [
    {
      key: "accountNumber",
      label: "Account number",
      regex: "\\d{8}",
      inputType: "digits",
      example: "1042 7788",
    },
  ],
  cashbackPercent: "0.00",
  minAmount: "1.00",
  maxAmount: "10000.00",
};

const ELECTRICITY_TERMS = {
  source: { type: "wallet" },
  destination: {
    type: "provider",
    providerId: "electricity",
    fieldValues: { accountNumber: "10427788" },
  },
  kind: "payment",
  category: "utilities",
  direction: "out",
  counterparty: "Electricity",
  accountNumber: "10427788",
  holderName: "F. Rahimov",
  amount: "40.00",
  fee: "1.00",
  total: "41.00",
  cashback: "0.00",
  currency: "TJS",
} as const;

export function createQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    ...ELECTRICITY_TERMS,
    id: "quote-1",
    expiresAt: getFutureTime(300),
    requiresOtp: false,
    requiresPin: false,
    shortfall: "0.00",
    duplicatePaidAt: null,
    ...overrides,
  };
}

export function createTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    ...ELECTRICITY_TERMS,
    id: "transaction-1",
    walletId: TOKENS.accountId,
    providerId: "electricity",
    templateId: null,
    status: "success",
    failureReason: null,
    receiptNo: "2701-0048-2913",
    walletBalanceAfter: "59.00",
    createdAt: getFutureTime(0),
    ...overrides,
  };
}
