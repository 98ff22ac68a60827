import type { LiveMessage } from '@restaurant-list/core/live-updates';

/** Stands in for React Native's WebSocket. It stays silent until a test delivers an event. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols?: string[],
    readonly options?: { headers: Record<string, string> },
  ) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket was opened');
    return socket;
  }

  receiveMessage(message: LiveMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}
