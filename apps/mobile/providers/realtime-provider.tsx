import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useMemo } from "react";
import { io, type Socket } from "socket.io-client";

import { SocketContext } from "@/hooks/use-realtime";
import { invalidateOperations, refetchServerData } from "@/lib/api/invalidation";
import { getApiUrl } from "@/lib/api/urls";
import { useSessionStore } from "@/stores/session-store";

const REFUSAL_RETRY_INTERVAL_MS = 5000;

function createSocket(token: string): Socket {
  return io(getApiUrl(), {
    auth: { token },
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
  });
}

/** Keeps one socket open for a verified user. */
export function RealtimeProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) =>
    state.user?.status === "verified" ? state.token : null,
  );
  const socket = useMemo(() => (token ? createSocket(token) : null), [token]);

  useEffect(() => {
    if (!socket) return;

    // Socket.IO reconnects after a drop, but not after the server refused or closed the socket.
    const retryTimer = setInterval(() => {
      if (!socket.active) socket.connect();
    }, REFUSAL_RETRY_INTERVAL_MS);
    const skipBackoff = (isAvailable: boolean) => {
      if (isAvailable && !socket.connected) socket.disconnect().connect();
    };
    const unsubscribers = [
      onlineManager.subscribe(skipBackoff),
      focusManager.subscribe(skipBackoff),
    ];

    // Events that were emitted before this connection are lost.
    const handleConnect = () => void refetchServerData(queryClient);
    const handleDisconnect = (reason: Socket.DisconnectReason) => {
      // The server closes a socket when its user's access changes.
      if (reason === "io server disconnect") void invalidateOperations(queryClient, ["getProfile"]);
    };
    socket.on("connect", handleConnect).on("disconnect", handleDisconnect).connect();

    return () => {
      clearInterval(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      socket.off("connect", handleConnect).off("disconnect", handleDisconnect).disconnect();
    };
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
