import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { buildSession, buildUser, signInTestUser } from '../../test/accountBuilders';
import { createTestStore } from '../../test/createTestStore';
import { createFakeServer } from '../../test/fakeServer';
import { api } from '../api/generated';
import { connectLiveUpdates, RECONNECT_DELAY_MS } from './liveUpdates';

jest.mock('socket.io-client');

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

async function connect(apiUrl = 'https://api.spokeway.test') {
  const socket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  io.mockReturnValue(socket);
  const server = createFakeServer({
    'GET /me': () => ({ data: buildUser() }),
    'POST /auth/refresh': () => ({ data: buildSession() }),
  });
  const store = await createTestStore(server);
  await signInTestUser(store);
  await store.dispatch(api.endpoints.getProfile.initiate());
  const disconnect = connectLiveUpdates(store.dispatch, apiUrl);
  const [origin, options] = io.mock.lastCall;
  return { disconnect, options, origin, server, socket };
}

test.each([
  { event: ['changed', 'account'], expectedRefetchCount: 1 },
  { event: ['changed', 'tours'], expectedRefetchCount: 0 },
  { event: ['connect'], expectedRefetchCount: 1 },
])('$event refetches the profile $expectedRefetchCount times', async testCase => {
  const { server, socket } = await connect();

  socket.emit(...testCase.event);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('GET /me')).toHaveLength(1 + testCase.expectedRefetchCount);
});

test.each([
  ['https://api.test:8443/', 'https://api.test:8443', '/socket.io'],
  ['https://spokeway.test/api', 'https://spokeway.test', '/api/socket.io'],
  ['/api', undefined, '/api/socket.io'],
])('connects below the API address %s', async (apiUrl, expectedOrigin, expectedPath) => {
  const { options, origin } = await connect(apiUrl);

  expect([origin, options.path]).toEqual([expectedOrigin, expectedPath]);
});

test('reconnects with a new token after a refusal', async () => {
  const { options, socket } = await connect();
  const refusedAuth = await new Promise(options.auth);

  socket.emit('connect_error');
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(1);
  expect(await new Promise(options.auth)).not.toEqual(refusedAuth);
});

test('does not reconnect once it is disconnected', async () => {
  const { disconnect, socket } = await connect();
  socket.emit('connect_error');

  disconnect();
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});
