import type { Logger } from 'pino';
import type { AppContext, JobRunner } from '../context';

/**
 * Periodic work. Jobs are rows with a due-time column, committed with whatever caused them.
 * Every process runs every worker, so `run` must claim or lock the rows that it handles.
 */
export interface Worker {
  name: string;
  intervalMs: number;
  run(context: AppContext): Promise<unknown>;
}

interface ScheduledWorker {
  run(): Promise<unknown>;
  activeRun: Promise<void> | null;
  queuedRun: Promise<void> | null;
}

/** Runs each worker on its interval, never overlapping itself within one process. */
export class Scheduler implements JobRunner {
  private readonly workersByName = new Map<string, ScheduledWorker>();
  private readonly pendingTasks = new Set<Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly logger: Logger) {}

  start(context: AppContext, workers: readonly Worker[]): void {
    for (const worker of workers) {
      this.workersByName.set(worker.name, {
        run: () => worker.run(context),
        activeRun: null,
        queuedRun: null,
      });
      this.timers.push(setInterval(() => this.wake(worker.name), worker.intervalMs));
      this.wake(worker.name);
    }
  }

  wake(workerName: string): void {
    void this.runWorker(workerName);
  }

  runInBackground(taskName: string, task: () => Promise<unknown>): void {
    void this.runTask(taskName, task);
  }

  /** Resolves after a run that started no earlier than this call. */
  runWorker(workerName: string): Promise<void> {
    const worker = this.workersByName.get(workerName);
    if (!worker) return Promise.resolve();
    if (worker.activeRun) {
      worker.queuedRun ??= worker.activeRun.then(() => {
        worker.queuedRun = null;
        return this.runWorker(workerName);
      });
      return worker.queuedRun;
    }
    worker.activeRun = this.runTask(workerName, worker.run).finally(() => (worker.activeRun = null));
    return worker.activeRun;
  }

  async waitForPendingTasks(): Promise<void> {
    await Promise.all(this.pendingTasks);
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.workersByName.clear();
    while (this.pendingTasks.size > 0) await this.waitForPendingTasks();
  }

  private runTask(taskName: string, task: () => Promise<unknown>): Promise<void> {
    const pendingTask: Promise<void> = Promise.resolve()
      .then(task)
      .catch((err: unknown) => this.logger.error({ err, task: taskName }, 'Background task failed'))
      .then(() => void this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
    return pendingTask;
  }
}
