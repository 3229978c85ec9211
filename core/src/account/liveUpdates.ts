import { io } from 'socket.io-client';

import { api } from '../api/generated';
import type { AppDispatch } from '../store/createStore';
import { getAccessToken } from './session';
import { type CacheTag, invalidateUserTags } from './userTags';

export const RECONNECT_DELAY_MS = 30_000;

/** Refetches what the user changes on other devices. Returns the function that disconnects. */
export function connectLiveUpdates(dispatch: AppDispatch, apiUrl: string): () => void {
  // Socket.IO reads a path in the URL as a namespace, so a path prefix goes into `path`.
  const [, origin, pathPrefix] = /^(\w+:\/\/[^/]+)?(.*?)\/?$/.exec(apiUrl) ?? [];
  let accessToken: string | undefined;
  let rejectedToken: string | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(origin, {
    path: `${pathPrefix}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RECONNECT_DELAY_MS,
    auth: async sendAuth => {
      accessToken = (await dispatch(getAccessToken(rejectedToken)).catch(() => null)) ?? undefined;
      sendAuth({ accessToken });
    },
  });

  socket.on('changed', (tag: CacheTag) => dispatch(api.util.invalidateTags([tag])));
  // The server does not keep events for a disconnected device.
  socket.on('connect', () => dispatch(invalidateUserTags()));
  // Socket.IO reconnects by itself after a network failure, but not after a refusal.
  socket.on('connect_error', () => {
    if (!socket.active) {
      rejectedToken = accessToken;
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  });

  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
