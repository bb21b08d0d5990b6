import { convertToApiError } from "./errors";
import type { OtpChallenge } from "./generated/endpoints.schemas";

/**
 * Resolves with the time of the next resend. When a code was sent less than a minute ago and is
 * still usable, the user continues with that code instead of seeing a refusal.
 */
export async function awaitOtpDelivery(request: Promise<OtpChallenge>): Promise<string> {
  try {
    return (await request).resendAt;
  } catch (error) {
    const apiError = convertToApiError(error);
    const resendAt = apiError.getStringDetail("resendAt");
    if (resendAt && apiError.details.isCodeUsable) return resendAt;
    throw apiError;
  }
}
