import { useEffect, useEffectEvent } from "react";

import { getSocket } from "@/api/socket";

export function useSocketEvent<Payload = void>(
  event: string,
  onEvent: (payload: Payload) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const socket = getSocket();
    const listener = (payload: Payload): void => handleEvent(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}
