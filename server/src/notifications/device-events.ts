import { EventEmitter } from 'node:events';
import pg from 'pg';
import { SECOND_MS } from '@freguesia/core/durations';
import { type AppContext, definePerServer } from '../context';
import type { Worker } from '../jobs/scheduler';

/** Triggers send a device's id on this channel when it gets a delivery or is deleted. */
const CHANNEL = 'device_events';
const DATABASE_TIMEOUT_MS = 5 * SECOND_MS;

/** Relays PostgreSQL notifications from one connection per process to the long polls waiting in it. */
class DeviceEventListener {
  /** Event names are device ids. An event means "query again", so a spurious one is harmless. */
  readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | null = null;

  constructor(private readonly context: AppContext) {
    context.shutdownSignal.addEventListener('abort', () => {
      this.emitToAllDevices();
      context.jobs.runInBackground('close-device-listener', () => this.disconnect());
    });
  }

  /** Connects if necessary. Repeating LISTEN is also the heartbeat that detects a half-open socket. */
  async ensureListening(): Promise<void> {
    const isNewConnection = this.client === null;
    try {
      this.client ??= await this.connect();
      await this.client.query(`listen ${CHANNEL}`);
    } catch (err) {
      this.context.logger.warn({ err }, 'Device event listener is not connected');
      return this.disconnect();
    }
    if (this.context.shutdownSignal.aborted) return this.disconnect();
    // PostgreSQL does not replay the notifications sent while no connection was listening.
    if (isNewConnection) this.emitToAllDevices();
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.context.settings.databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', () => this.context.jobs.wake(deviceListenerWorker.name));
    client.on('notification', ({ payload = '' }) => this.emitter.emit(payload));
    await client.connect();
    return client;
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  private emitToAllDevices(): void {
    for (const deviceId of this.emitter.eventNames()) this.emitter.emit(deviceId);
  }
}

const getDeviceEventListener = definePerServer((context) => new DeviceEventListener(context));

export function getDeviceEvents(context: AppContext): EventEmitter {
  return getDeviceEventListener(context).emitter;
}

export const deviceListenerWorker: Worker = {
  name: 'device-listener',
  intervalMs: SECOND_MS,
  run: (context) => getDeviceEventListener(context).ensureListening(),
};
