import type {Connectivity} from '../../src/services/connectivity';

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  refreshCount = 0;
  readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  refresh() {
    this.refreshCount += 1;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
