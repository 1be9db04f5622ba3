import { EventEmitter } from "node:events";

import { act } from "@testing-library/react-native";

import type { RealtimeEvents } from "@/lib/api/types";

class FakeSocket extends EventEmitter {
  connected = false;
  active = true;

  connect(): this {
    this.connected = true;
    return this;
  }

  disconnect(): this {
    this.connected = false;
    return this;
  }
}

/** What `io()` returns in every test. Emit `connect` on it to simulate a reconnection. */
export const fakeSocket = new FakeSocket().setMaxListeners(0);

export function receiveEvent<Name extends keyof RealtimeEvents>(
  eventName: Name,
  event: RealtimeEvents[Name],
): void {
  act(() => void fakeSocket.emit(eventName, event));
}
