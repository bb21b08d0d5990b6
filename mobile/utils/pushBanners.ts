/** An open app shows an incoming call on its own screen, which a banner would cover. */
export function needsBanner(pushData: Record<string, unknown>): boolean {
  return pushData.type !== "incoming_call";
}
