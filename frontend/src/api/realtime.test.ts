import { configureApiClient } from './client';
import { RealtimeConnection } from './realtime';

const READY = { type: 'ready' };
const EVENT = {
  type: 'appointment.moved',
  topic: 'appointments',
  branch_id: '0194f0a0-0000-7000-8000-000000000001',
  entity_id: null,
};

let sockets, handlers, connection;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

/** Closes the socket, and returns the milliseconds that pass until the next one opens. */
function closeAndReconnect(code = 1006) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({ code });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = FakeWebSocket;
  configureApiClient('https://foyer.test');
  sockets = [];
  handlers = { onEvent: jest.fn(), onOutOfSync: jest.fn() };
  connection = new RealtimeConnection('secret', handlers);
  connection.setEnabled(true);
});

afterEach(() => {
  connection.setEnabled(false);
  jest.restoreAllMocks();
});

test('the token travels in the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://foyer.test/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('only events reach the event handler', () => {
  [READY, { type: 'heartbeat' }, EVENT].forEach(receiveMessage);

  expect(handlers.onEvent.mock.calls).toEqual([[EVENT]]);
});

test('the first connection causes no refetch', () => {
  receiveMessage(READY);

  expect(handlers.onOutOfSync).not.toHaveBeenCalled();
});

test('a reconnection causes a refetch', () => {
  closeAndReconnect();

  receiveMessage(READY);

  expect(handlers.onOutOfSync).toHaveBeenCalledTimes(1);
});

test('a second ready message on one socket causes a refetch', () => {
  [READY, READY].forEach(receiveMessage);

  expect(handlers.onOutOfSync).toHaveBeenCalledTimes(1);
});

test.each([4401, 4403])('close code %i causes a refetch', (code) => {
  sockets[0].onclose({ code });

  expect(handlers.onOutOfSync).toHaveBeenCalledTimes(1);
});

test('the retry delay doubles up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delays = Array.from({ length: 7 }, () => closeAndReconnect());

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the retry delay', () => {
  Array.from({ length: 4 }, () => closeAndReconnect());

  receiveMessage(READY);

  expect(closeAndReconnect()).toBeLessThanOrEqual(1000);
});

test('a socket without heartbeats is replaced', () => {
  receiveMessage(READY);

  jest.advanceTimersByTime(41_000);

  expect(sockets).toHaveLength(2);
});

test('heartbeats keep a socket open', () => {
  for (let count = 0; count < 4; count += 1) {
    receiveMessage({ type: 'heartbeat' });
    jest.advanceTimersByTime(25_000);
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a disabled connection stops retrying', () => {
  sockets[0].onclose({ code: 1006 });

  connection.setEnabled(false);

  expect(jest.getTimerCount()).toBe(0);
});

test('enabling again connects without a delay', () => {
  connection.setEnabled(false);

  connection.setEnabled(true);

  expect(sockets).toHaveLength(2);
});
