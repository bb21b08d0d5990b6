import { type Href, router } from "expo-router";

import type { Card } from "@/api/generated/endpoints.schemas";
import { goBack } from "@/utils/navigation";

interface ScreenResult<Value> {
  /** Opens the screen over the caller's, which keeps its input. */
  request(onResult: (value: Value) => void): void;
  /** Hands `value` to the caller and returns to it. */
  resolve(value: Value): void;
}

export function defineScreenResult<Value>(href: Href): ScreenResult<Value> {
  let callback: ((value: Value) => void) | undefined;
  return {
    request(onResult) {
      callback = onResult;
      router.push(href);
    },
    resolve(value) {
      callback?.(value);
      callback = undefined;
      goBack();
    },
  };
}

export const newCardResult = defineScreenResult<Card>("/cards/new?purpose=payment");
