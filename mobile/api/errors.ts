import { isAxiosError } from "axios";
import { z } from "zod/v3";

import { i18n } from "@/utils/i18n";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** Every failed request. `message` is in the user's language and can be shown as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Null when the server did not answer. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** The server received the request and did not apply it. */
  get isRefusal(): boolean {
    return this.status !== null && this.status >= 400 && this.status < 500;
  }

  getStringDetail(name: string): string | undefined {
    const value = this.details[name];
    return typeof value === "string" ? value : undefined;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError("unexpected", i18n.t("common.unexpectedError"));

  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (body) return new ApiError(body.code, body.message, error.response?.status, body.details);
  if (error.code === "ECONNABORTED") return new ApiError("timeout", i18n.t("common.timeoutError"));
  // No response, or one from a proxy or a captive portal.
  return new ApiError("unreachable", i18n.t("common.unreachableError"));
}
