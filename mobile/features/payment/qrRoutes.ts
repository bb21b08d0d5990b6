import type { Href } from "expo-router";

/** The router decodes a parameter twice, so a "%" in the payload travels as "~1". */
export function buildQrPaymentRoute(payload: string, amount?: string): Exclude<Href, string> {
  const code = payload.replaceAll("~", "~0").replaceAll("%", "~1");
  return { pathname: "/qr/pay", params: { code, amount } };
}

export function decodeQrParameter(code: string): string {
  return code.replaceAll("~1", "%").replaceAll("~0", "~");
}
