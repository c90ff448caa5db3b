export interface Connectivity {
  /** Reports whether the API is reachable. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks reachability now, ahead of the next periodic check. */
  refresh(): void;
}
