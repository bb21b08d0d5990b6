import type { Tokens } from "@/api/generated/endpoints.schemas";

export const MSISDN = "+992901234567";
export const TOKENS: Tokens = {
  accountId: "account-1",
  accessToken: "access-1",
  refreshToken: "refresh-1",
};

export function getFutureTime(seconds: number): string {
  return new Date(Date.now() + seconds * 1000).toISOString();
}
