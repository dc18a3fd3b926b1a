import { describe, expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '@freguesia/core/durations';
import { LIMITS } from '@freguesia/core/limits';
import { type Executor, runTransaction } from '@freguesia/server/database/connection';
import { notifyUser } from '@freguesia/server/notifications/notify-user';
import { ApiClient, type Json } from '../../dev/server/api-client';
import { createCounter } from '../support/counter-factories';
import { type Actor, createUser } from '../support/factories';
import { forkReplica } from '../support/fork-replica';
import { registerDevice } from '../support/push-device';
import { startSuiteServer } from '../support/suite-server';

const POOL_SIZE = 4;
const server = await startSuiteServer({ databasePoolSize: POOL_SIZE });

function sendNotification({ user }: Actor, title: string, executor: Executor = server.getContext().db) {
  const text = { title, body: title };
  return notifyUser(server.getContext(), executor, { userId: user.id, texts: { en: text, 'pt-BR': text } });
}

async function createUserWithDevice() {
  const actor = await createUser(server);
  return { actor, device: await registerDevice(server, actor.api) };
}

const listTitles = (page: Json) => page.items.map((item: Json) => item.title);

describe('the cursor', () => {
  test('a device that reconnects gets what it missed, in order and once', async () => {
    const { actor, device } = await createUserWithDevice();
    const titles = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    for (const title of titles) await sendNotification(actor, title);

    const batches = [await device.poll(), await device.poll(), await device.poll()];

    expect(batches.flatMap(listTitles)).toEqual(titles);
  });

  test('a message whose reply was lost is sent again', async () => {
    const { actor, device } = await createUserWithDevice();
    await sendNotification(actor, 'First');
    await actor.api.get(`${device.path}?waitSeconds=0`);

    expect(listTitles(await device.poll())).toEqual(['First']);
  });

  test('a message that commits after a later one was acknowledged is still delivered', async () => {
    const { actor, device } = await createUserWithDevice();
    await runTransaction(server.getContext().db, async (tx) => {
      await sendNotification(actor, 'Inserted first', tx);
      await sendNotification(actor, 'Committed first');
      expect(listTitles(await device.poll())).toEqual(['Committed first']);
      await device.poll();
    });

    expect(listTitles(await device.poll())).toEqual(['Inserted first']);
  });

  test("one device's acknowledgement leaves the message for the user's other device", async () => {
    const { actor, device } = await createUserWithDevice();
    const { token } = await server.api.post('/auth/login', {
      email: actor.user.email,
      password: actor.password,
    });
    const otherDevice = await registerDevice(server, new ApiClient(server.url, token));
    await sendNotification(actor, 'First');
    await device.poll();
    await device.poll();

    expect(listTitles(await otherDevice.poll())).toEqual(['First']);
  });

  test('a malformed cursor is refused', async () => {
    const { actor, device } = await createUserWithDevice();

    expect((await actor.api.request('GET', `${device.path}?cursor=nonsense`)).status).toBe(400);
  });
});

describe('the long poll', () => {
  test('a change made through another process wakes a waiting device', async () => {
    const { owner, customer, payOrder } = await createCounter(server);
    const order = await payOrder();
    const replica = await forkReplica(server);
    onTestFinished(replica.stop);
    const { reply } = await (await registerDevice(server, customer.api)).startWaiting();

    await new ApiClient(replica.url, owner.token).patch(`/orders/${order.id}/status`, { status: 'accepted' });

    expect((await reply).items).toMatchObject([{ kind: 'accepted', orderId: order.id, isSilent: false }]);
  });

  test('more polls than the pool has connections wait at once', async () => {
    const { actor, device } = await createUserWithDevice();
    const replies = Array.from({ length: 3 * POOL_SIZE }, () => device.poll(25));
    await expect.poll(device.countOpenPolls).toBe(replies.length);

    await sendNotification(actor, 'First');

    expect((await Promise.all(replies)).map(listTitles)).toEqual(replies.map(() => ['First']));
  });

  test('a message committed while the listening connection is down reaches a waiting device', async () => {
    const { actor, device } = await createUserWithDevice();
    await server.runWorkers();
    const { reply } = await device.startWaiting();

    const terminated = await server.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'device_events'`);
    await sendNotification(actor, 'First');

    expect(terminated).toHaveLength(1);
    expect(listTitles(await reply)).toEqual(['First']);
  });

  test('it ends empty at its timeout', async () => {
    const { device } = await createUserWithDevice();

    expect(await device.poll(0)).toEqual({ items: [], nextCursor: null, isInterrupted: false });
  });

  test('signing out interrupts it', async () => {
    const { actor, device } = await createUserWithDevice();
    const { reply } = await device.startWaiting();

    await actor.api.post('/auth/logout');

    expect(await reply).toMatchObject({ items: [], isInterrupted: true });
  });

  test('a shutdown interrupts it', async () => {
    const { device } = await createUserWithDevice();
    const { reply } = await device.startWaiting();

    await server.restart();

    expect(await reply).toMatchObject({ items: [], isInterrupted: true });
  });

  test('a device cannot hold more polls than the limit', async () => {
    const { actor, device } = await createUserWithDevice();
    const replies = Array.from({ length: LIMITS.pushPollsPerDevice }, () => device.poll(25));
    await expect.poll(device.countOpenPolls).toBe(replies.length);

    const { status } = await actor.api.request('GET', device.path);
    await Promise.all([sendNotification(actor, 'Release'), ...replies]);

    expect(status).toBe(429);
  });

  test("another user's device is not found", async () => {
    const { device } = await createUserWithDevice();
    const otherUser = await createUser(server);

    expect((await otherUser.api.request('GET', device.path)).status).toBe(404);
  });

  test('registering again returns the same device', async () => {
    const { actor, device } = await createUserWithDevice();

    expect(await actor.api.post('/devices')).toEqual({ id: device.id });
  });
});

describe('silent messages', () => {
  test('a user who turned notifications off gets only silent ones', async () => {
    const { actor, device } = await createUserWithDevice();
    await actor.api.patch('/me', { notificationsEnabled: false });
    await sendNotification(actor, 'First');

    expect((await device.poll()).items).toMatchObject([{ isSilent: true }]);
  });

  test('a message from hours ago is silent', async () => {
    const { actor, device } = await createUserWithDevice();
    await sendNotification(actor, 'First');
    await server.advanceClock(2 * HOUR_MS);

    expect((await device.poll()).items).toMatchObject([{ isSilent: true }]);
  });

  test('a new order that was already answered is silent', async () => {
    const { owner, payOrder, setStatus } = await createCounter(server);
    const device = await registerDevice(server, owner.api);
    await setStatus(await payOrder(), 'accepted');

    expect((await device.poll()).items).toMatchObject([{ kind: 'new_order', isSilent: true }]);
  });
});

describe('the notification list', () => {
  test('it pages newest first', async () => {
    const actor = await createUser(server);
    for (const title of ['First', 'Second', 'Third']) await sendNotification(actor, title);

    const firstPage = await actor.api.get('/notifications?limit=2');
    const secondPage = await actor.api.get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);

    expect([firstPage, secondPage].map(listTitles)).toEqual([['Third', 'Second'], ['First']]);
  });

  test('marking as read leaves newer notifications unread', async () => {
    const actor = await createUser(server);
    for (const title of ['First', 'Second', 'Third']) await sendNotification(actor, title);
    const { items } = await actor.api.get('/notifications');

    await actor.api.post('/notifications/read', { throughId: items[1].id });

    expect(await actor.api.get('/notifications')).toMatchObject({
      unreadCount: 1,
      items: [{ read: false }, { read: true }, { read: true }],
    });
  });

  test("another user's notification cannot be marked", async () => {
    const [actor, otherUser] = await Promise.all([createUser(server), createUser(server)]);
    await sendNotification(actor, 'First');
    const { items } = await actor.api.get('/notifications');

    const reply = await otherUser.api.request('POST', '/notifications/read', { throughId: items[0].id });

    expect(reply.status).toBe(404);
  });
});
