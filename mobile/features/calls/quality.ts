import type { ConnectionStatistic, PeerConnection } from "@/services/webRtc";

const SAMPLE_INTERVAL_MS = 2000;
const MAX_LOSS_RATIO = 0.08;
const MAX_ROUND_TRIP_SECONDS = 0.6;

/** Reports the quality whenever two consecutive samples agree. Returns a function that stops. */
export function monitorQuality(
  connection: PeerConnection,
  onQuality: (isPoor: boolean) => void,
): () => void {
  let previous = { lostCount: 0, receivedCount: 0, isPoor: false };

  async function takeSample(): Promise<void> {
    const statistics = new Map<string, ConnectionStatistic>();
    (await connection.getStats()).forEach((statistic) => statistics.set(statistic.type, statistic));
    const { packetsLost = 0, packetsReceived = 0 } = statistics.get("inbound-rtp") ?? {};
    const roundTripSeconds = statistics.get("remote-inbound-rtp")?.roundTripTime ?? 0;
    const lostCount = packetsLost - previous.lostCount;
    const expectedCount = lostCount + packetsReceived - previous.receivedCount;
    const isPoor =
      lostCount > expectedCount * MAX_LOSS_RATIO || roundTripSeconds > MAX_ROUND_TRIP_SECONDS;
    if (isPoor === previous.isPoor) onQuality(isPoor);
    previous = { lostCount: packetsLost, receivedCount: packetsReceived, isPoor };
  }

  // A sample fails only while the connection closes.
  const timer = setInterval(() => void Promise.allSettled([takeSample()]), SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}
