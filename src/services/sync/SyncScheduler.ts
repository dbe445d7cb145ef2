import { ApiError } from '../api/Api';
import type { AppLifecycle } from '../device/appLifecycle';
import type { NetworkStatus } from '../device/networkStatus';
import type { AccountStore } from '../store/AccountStore';
import type { SyncEngine } from './SyncEngine';

const WRITE_DEBOUNCE_MS = 400;
const POLL_INTERVAL_MS = 60_000;
const FAST_POLL_INTERVAL_MS = 5_000;
const MIN_BACKOFF_MS = 2_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

const getRetryAfterMs = (error: unknown) =>
  error instanceof ApiError ? Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS) : 0;

/** Exponential backoff with jitter, and never less than the server's `Retry-After`, up to an hour. */
export function getBackoffMs(failureCount: number, error: unknown): number {
  const ceilingMs = Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
  return Math.max(ceilingMs * (0.5 + Math.random() / 2), getRetryAfterMs(error));
}

type Options = { engine: SyncEngine; store: AccountStore; network: NetworkStatus; lifecycle: AppLifecycle };

/** Decides when the engine runs: after a write, on foreground, on reconnect, and on a timer. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeCallbacks: (() => void)[] = [];
  private failureCount = 0;
  /** When the server's `Retry-After` ends, on the monotonic clock. */
  private retryTime = 0;
  private fastPollRequestCount = 0;
  private isInForeground = true;

  constructor(private readonly options: Options) {}

  start(): void {
    const { store, network, lifecycle } = this.options;
    this.unsubscribeCallbacks = [
      store.state.subscribe((state, previous) => {
        if (state.queuedCount > previous.queuedCount && this.failureCount === 0)
          this.schedule(WRITE_DEBOUNCE_MS);
      }),
      network.subscribe((isConnected) => {
        // Going offline runs a cycle too, so that the status shows it at once.
        if (isConnected) this.failureCount = 0;
        this.schedule(0);
      }),
      lifecycle.subscribe((isInForeground) => {
        this.isInForeground = isInForeground;
        clearTimeout(this.timer);
        if (isInForeground) this.schedule(0);
        // Timers stop in the background, so the last writes are pushed now.
        else if (store.state.getState().queuedCount > 0 && this.getRetryDelayMs() === 0) void this.runCycle();
      }),
    ];
    this.schedule(0);
  }

  stop(): void {
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribeCallbacks) unsubscribe();
    this.unsubscribeCallbacks = [];
  }

  /** Polls every few seconds until the returned function is called. */
  requestFastPolling(): () => void {
    this.fastPollRequestCount += 1;
    if (this.failureCount === 0) this.schedule(WRITE_DEBOUNCE_MS);
    return () => {
      this.fastPollRequestCount -= 1;
    };
  }

  private getRetryDelayMs(): number {
    return Math.max(this.retryTime - performance.now(), 0);
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    const isStarted = this.unsubscribeCallbacks.length > 0;
    if (isStarted)
      this.timer = setTimeout(() => void this.runCycle(), Math.max(delayMs, this.getRetryDelayMs()));
  }

  private async runCycle(): Promise<void> {
    const { engine, store } = this.options;
    await engine.sync();
    const { error } = engine.status.getState();
    this.failureCount = error ? this.failureCount + 1 : 0;
    this.retryTime = performance.now() + getRetryAfterMs(error);
    if (!this.isInForeground) return;
    if (error) this.schedule(getBackoffMs(this.failureCount, error));
    else if (store.state.getState().queuedCount > 0) this.schedule(WRITE_DEBOUNCE_MS);
    else this.schedule(this.fastPollRequestCount > 0 ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
  }
}
