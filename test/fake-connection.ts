import type { Connection } from '@/src/lib/connection';

export class FakeConnection implements Connection {
  private offline = false;
  private readonly listeners = new Set<(isOffline: boolean) => void>();

  async isOffline() {
    return this.offline;
  }

  subscribe(listener: (isOffline: boolean) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOffline(isOffline: boolean) {
    this.offline = isOffline;
    this.listeners.forEach((listener) => listener(isOffline));
  }
}
