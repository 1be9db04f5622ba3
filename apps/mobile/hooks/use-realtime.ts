import { useQueryClient } from "@tanstack/react-query";
import { createContext, use, useEffect, useEffectEvent } from "react";
import type { Socket } from "socket.io-client";

import { invalidateOperations, type OperationName } from "@/lib/api/invalidation";
import type { RealtimeEvents } from "@/lib/api/types";

export const SocketContext = createContext<Socket | null>(null);

export function useRealtimeEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  onEvent: (event: RealtimeEvents[Name]) => void,
): void {
  const socket = use(SocketContext);
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (event: RealtimeEvents[Name]) => handleEvent(event);
    socket?.on<string>(eventName, listener);
    return () => void socket?.off<string>(eventName, listener);
  }, [socket, eventName]);
}

/** Refetches `operations` on each `eventName`. Call it in the query hook that needs it. */
export function useRealtimeInvalidation(
  eventName: keyof RealtimeEvents,
  operations: readonly OperationName[],
): void {
  const queryClient = useQueryClient();
  useRealtimeEvent(eventName, () => void invalidateOperations(queryClient, operations));
}

/** Stays in a record's room. Each join refetches `operations`, to cover the events before it. */
export function useRecordRoom(
  recordType: string,
  recordId: string,
  operations: readonly OperationName[],
): void {
  const socket = use(SocketContext);
  const queryClient = useQueryClient();
  const refetchOperations = useEffectEvent(
    () => void invalidateOperations(queryClient, operations),
  );

  useEffect(() => {
    if (!socket) return;
    const room = { recordType, recordId };
    const joinRoom = () => void socket.emit("join", room, () => refetchOperations());
    if (socket.connected) joinRoom();
    socket.on("connect", joinRoom);
    return () => {
      socket.off("connect", joinRoom);
      if (socket.connected) socket.emit("leave", room);
    };
  }, [socket, recordType, recordId]);
}
