/** The server's time. Countdowns use it, so a wrong device clock changes none of them. */

// The Date header has a resolution of one second and arrives after a network delay.
const TOLERANCE_MS = 3000;

let offsetMs = 0;

export function recordServerTime(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) offsetMs = measuredOffsetMs;
}

export function getServerTime(): number {
  return Date.now() + offsetMs;
}
