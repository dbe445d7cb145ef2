/** Stands in for `NetworkStatus` and `AppLifecycle`. */
export class FakeEventSource {
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe = (listener: (value: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: boolean) {
    for (const listener of [...this.listeners]) listener(value);
  }
}
