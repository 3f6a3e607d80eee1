import {openWebSocket} from './socket';

test('passes the text and the close code to the listeners', () => {
  globalThis.WebSocket = jest.fn();
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };

  const socket = openWebSocket('wss://api.farm.example/events', listeners);
  socket.onopen();
  socket.onmessage({data: 'text'});
  socket.onclose({code: 4401});

  expect(WebSocket).toHaveBeenCalledWith('wss://api.farm.example/events');
  expect(listeners.onOpen).toHaveBeenCalledTimes(1);
  expect(listeners.onMessage).toHaveBeenCalledWith('text');
  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});
