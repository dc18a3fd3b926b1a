import { getDeviceEvents } from '@freguesia/server/notifications/device-events';
import type { ApiClient, Json } from '../../dev/server/api-client';
import { waitUntil } from '../../dev/server/wait-until';
import type { TestServer } from './test-server';

/** Registers a device for the session of `api`. Like the app, it sends each reply's cursor with the next poll. */
export async function registerDevice(server: TestServer, api: ApiClient) {
  const { id } = await api.post('/devices');
  const path = `/devices/${id}/messages`;
  let cursor = '';

  async function poll(waitSeconds = 0): Promise<Json> {
    const batch = await api.get(`${path}?waitSeconds=${waitSeconds}&cursor=${cursor}`);
    cursor = batch.nextCursor ?? '';
    return batch;
  }

  const countOpenPolls = () => getDeviceEvents(server.getContext()).listenerCount(id);

  return {
    id,
    path,
    poll,
    countOpenPolls,
    /** Starts a long poll, and resolves once the server holds it. */
    async startWaiting() {
      const reply = poll(25);
      await waitUntil('the server holds the poll', countOpenPolls);
      // The server subscribes before its first query, which answers 404 if the device is already deleted.
      const pool = server.getContext().db.$client;
      await waitUntil('its first query has finished', () => pool.idleCount === pool.totalCount);
      return { reply };
    },
  };
}
