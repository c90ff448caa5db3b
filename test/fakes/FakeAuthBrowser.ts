import type {AuthBrowser} from '../../src/services/authBrowser';

export class FakeAuthBrowser implements AuthBrowser {
  readonly redirectUri = 'app.jukepin://auth/callback';
  readonly openedUrls: string[] = [];
  private readonly listeners = new Set<(url: string) => void>();
  private resolveSession: ((url: string | null) => void) | null = null;

  constructor(private readonly launchUrl?: string) {}

  openAuthSession(url: string) {
    this.openedUrls.push(url);
    return new Promise<string | null>(resolve => {
      this.resolveSession = resolve;
    });
  }

  subscribeToLinks(listener: (url: string) => void) {
    this.listeners.add(listener);
    if (this.launchUrl) {
      listener(this.launchUrl);
    }
    return () => void this.listeners.delete(listener);
  }

  async openPage(url: string) {
    this.openedUrls.push(url);
  }

  /** The redirect that the hosted page opened last would send on success. */
  buildRedirectUrl(code = 'code-1') {
    const {searchParams} = new URL(this.openedUrls.at(-1) ?? '');
    return `${this.redirectUri}?code=${code}&state=${searchParams.get('state')}`;
  }

  closeAuthSession(redirectUrl: string | null) {
    this.resolveSession?.(redirectUrl);
  }

  emitLink(url: string) {
    this.listeners.forEach(listener => listener(url));
  }
}
