import type { AxiosAdapter } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface ServerConnection {
  baseUrl: string;
  /** Replaces the network transport of axios. */
  httpAdapter?: AxiosAdapter;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}

const ABNORMAL_CLOSURE_CODE = 1006;

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    openSocket(path, handlers) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      socket.onclose = (event) => handlers.onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
      return socket;
    },
  };
}
