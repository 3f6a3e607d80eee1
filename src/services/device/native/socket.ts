import type {OpenSocket} from '../types/socket';

export const openWebSocket: OpenSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(event.data);
  socket.onclose = event => listeners.onClose(event.code);
  return socket;
};
