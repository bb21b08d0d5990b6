import type { Package, PackageType } from "@/api/generated/endpoints.schemas";

export const PACKAGE_TYPES: PackageType[] = ["data", "voice", "sms"];

export interface PackageTotal {
  isUnlimited: boolean;
  total: number;
  remaining: number;
  /** When the first of the packages expires. */
  expiresAt: string;
}

/** Adds up a line's packages of one type; null if it has none. */
export function sumPackages(packages: Package[], type: PackageType): PackageTotal | null {
  const matches = packages.filter((item) => item.type === type);
  const unlimitedMatches = matches.filter((item) => item.total === null);
  const isUnlimited = unlimitedMatches.length > 0;
  const [expiresAt] = (isUnlimited ? unlimitedMatches : matches)
    .map((item) => item.expiresAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  if (!expiresAt) return null;
  return {
    isUnlimited,
    total: matches.reduce((sum, item) => sum + (item.total ?? 0), 0),
    remaining: matches.reduce((sum, item) => sum + (item.remaining ?? 0), 0),
    expiresAt,
  };
}
