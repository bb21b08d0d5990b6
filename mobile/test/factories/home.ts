import type { Home } from "@/api/generated/endpoints.schemas";

import { getFutureTime, MSISDN, TOKENS } from "./session";

export function createHome({
  balance = "100.00",
  ...overrides
}: Partial<Home> & { balance?: string } = {}): Home {
  const { accountId } = TOKENS;
  const msisdn = MSISDN;
  const expiresAt = "2027-01-28T18:59:00Z";
  return {
    line: {
      msisdn,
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
      { msisdn, id: "data", type: "data", unit: "MB", total: 20480, remaining: 12480, expiresAt },
      { msisdn, id: "voice", type: "voice", unit: "min", total: 500, remaining: 412, expiresAt },
    ],
    wallet: { id: accountId, accountId, balance, cashbackBalance: "18.75", currency: "TJS" },
    points: { balance: 2340, earnedThisMonth: 180 },
    upcomingSchedules: [],
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
    missedCallCount: 0,
    ...overrides,
  };
}
