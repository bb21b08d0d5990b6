import type { Card, Provider, Quote, Transaction } from "@/api/generated/endpoints.schemas";

import { getFutureTime, TOKENS } from "./session";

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
    withheldCashback: "0.00",
    walletBalanceAfter: "59.00",
    createdAt: getFutureTime(0),
    ...overrides,
  };
}

export function createCard(overrides: Partial<Card> = {}): Card {
  return {
    id: "card-1",
    token: "token-1",
    maskedPan: "•••• 4242",
    scheme: "Visa",
    issuerName: "Zarafshon Bank",
    issuerCountry: "TJ",
    countryName: "Tajikistan",
    currency: "TJS",
    holder: "FARID RAHIMOV",
    expMonth: 8,
    expYear: 2099,
    isForeign: false,
    isExpired: false,
    ...overrides,
  };
}
