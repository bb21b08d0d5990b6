import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";

import { exchangePoints } from "@/api/generated/endpoints";
import type { PointsExchange, Reward } from "@/api/generated/endpoints.schemas";
import { defineStoredValue } from "@/utils/storage";

// After this long, exchanging the same reward is a new purchase and not a retry.
const KEY_LIFETIME_MS = 60 * 60 * 1000;

/** The idempotency key of each exchange that the server has not answered, by line and reward. */
const storedKeys = defineStoredValue({
  scope: "account",
  name: "pointsExchangeKeys",
  schema: z.record(z.string(), z.object({ key: z.string(), expiresAt: z.number() })),
  defaultValue: {},
});

/** Repeats one key until the server accepts it, also across a relaunch. */
export async function submitExchange(msisdn: string, reward: Reward): Promise<PointsExchange> {
  const exchangeName = `${msisdn}:${reward.id}`;
  const { [exchangeName]: previous, ...otherKeys } = storedKeys.get();
  const key = previous && previous.expiresAt > Date.now() ? previous.key : randomUUID();
  const expiresAt = Date.now() + KEY_LIFETIME_MS;
  await storedKeys.set({ ...otherKeys, [exchangeName]: { key, expiresAt } });
  const exchange = await exchangePoints(
    msisdn,
    { rewardId: reward.id, costPoints: reward.costPoints },
    { "Idempotency-Key": key },
  );
  await storedKeys.set(otherKeys);
  return exchange;
}
