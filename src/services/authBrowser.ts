/** The system browser in which the server's hosted pages open. */
export interface AuthBrowser {
  /** Where the hosted sign-in page sends its one-time code. */
  redirectUri: string;
  /** Resolves with the redirect URL, or with null if the browser closed without one. */
  openAuthSession(url: string): Promise<string | null>;
  /**
   * Reports each URL that opens the app, the launch URL included.
   * Returns the unsubscribe function.
   */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Shows a page that has no redirect. */
  openPage(url: string): Promise<void>;
}
