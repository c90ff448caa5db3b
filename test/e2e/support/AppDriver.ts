import {randomUUID} from 'node:crypto';

import {expect, type Locator, type Page} from '@playwright/test';

import type {PreviewSettings} from '../../../dev/preview/settings';
import type {Me} from '../../../src/api/types';
import type {Coordinates} from '../../../src/utils/geo';
import {getApiUrl, getPreviewUrl} from './addresses';
import {ApiClient} from './ApiClient';
import type {VenueDriver} from './VenueDriver';

/** A development bundle tries to reach Metro, which a static export does not have. */
const METRO_SOCKET_FAILURE =
  /^WebSocket connection to '.*\/(hot|message)' failed/;

/** One phone and its patron. It records each console error, warning and uncaught exception. */
export class AppDriver {
  readonly displayName = 'Robin Ashby';
  readonly email = `${randomUUID()}@example.com`;
  readonly password = 'correct horse battery';
  /** Calls the server with the app's session. Set by `register`. */
  api = new ApiClient('');
  private readonly consoleProblems: string[] = [];
  private readonly allowedPatterns = [METRO_SOCKET_FAILURE];

  constructor(
    readonly page: Page,
    private readonly origin: Coordinates,
  ) {
    page.on('pageerror', error => this.consoleProblems.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        const {url} = message.location();
        this.consoleProblems.push(`${message.text()} (${url})`);
      }
    });
  }

  /** Chromium logs each refused request as an error, so a test of a refusal declares it. */
  allowHttpError(status: number, path: string) {
    this.allowConsoleMessage(new RegExp(`status of ${status} .*${path}`));
  }

  allowConsoleMessage(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  getConsoleProblems(): string[] {
    return this.consoleProblems.filter(
      problem => !this.allowedPatterns.some(pattern => pattern.test(problem)),
    );
  }

  /** Opens Welcome, at the test's origin and with location permission by default. */
  async open(settings: Partial<PreviewSettings> = {}) {
    const query = new URLSearchParams({
      settings: JSON.stringify({
        apiUrl: getApiUrl(),
        latitude: this.origin.lat,
        longitude: this.origin.lng,
        locationPermission: 'granted',
        ...settings,
      }),
    });
    await this.page.goto(`${getPreviewUrl()}?${query}`);
  }

  async setPreviewSettings(settings: Partial<PreviewSettings>) {
    await this.page.evaluate(
      changes => window.jukepinPreview.set(changes),
      settings,
    );
  }

  /** Opens the app and registers on the hosted page. Ends on Discover. */
  async register(settings?: Partial<PreviewSettings>) {
    await this.open(settings);
    await this.getButton('Register').click();
    await this.page.getByLabel('Display name').fill(this.displayName);
    await this.page.getByLabel('E-mail', {exact: true}).fill(this.email);
    await this.page.getByLabel('Password', {exact: true}).fill(this.password);
    const tokenResponse = this.page.waitForResponse(
      response =>
        response.url().endsWith('/auth/token') &&
        response.request().method() === 'POST',
    );
    await this.getButton('Create account').click();
    const {token} = await (await tokenResponse).json();
    this.api = new ApiClient(token);
    await expect(this.page.getByRole('tab', {name: 'Profile'})).toBeVisible();
  }

  async openTab(name: 'Discover' | 'Live' | 'Profile' | 'Map' | 'List') {
    await this.page.getByRole('tab', {name}).click();
  }

  async openVenue(venue: VenueDriver) {
    await this.getVenueRow(venue).click();
  }

  /** Checks in from the Discover list. Ends on Live. */
  async checkIn(venue: VenueDriver) {
    await this.openVenue(venue);
    await this.getButton('Check in').click();
    await expect(this.getButton('Browse music')).toBeVisible();
  }

  async openBrowse() {
    await this.getButton('Browse music').click();
  }

  /** Requests a track from Browse, and ends there once the sheet has closed. */
  async queueTrack(title: string) {
    await this.getQueueButton(title).click();
    await this.getButton('Confirm').click();
    await this.getButton('Done').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Requests a track from Live, and returns there. */
  async queueTrackFromLive(title: string) {
    await this.openBrowse();
    await this.queueTrack(title);
    await this.goBack();
  }

  async goBack() {
    await this.getButton('Back').click();
  }

  /** Credits a pack through the API with a `dev` receipt. */
  async grantCredits(packId = 'credits_5') {
    await this.api.send('POST', '/purchases', {
      packId,
      billingProvider: 'dev',
      receipt: randomUUID(),
    });
  }

  getMe(): Promise<Me> {
    return this.api.send('GET', '/me');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  /** Ignores the screens that the navigator keeps mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  getVenueRow(venue: VenueDriver): Locator {
    return this.page.getByRole('button', {name: venue.name});
  }

  getQueueButton(title: string): Locator {
    return this.page.getByRole('button', {name: `Queue ${title}`});
  }

  getBalanceBadge(balance: number): Locator {
    return this.page
      .getByLabel(`Balance: ${balance} credit`)
      .filter({visible: true});
  }

  getUpNextRow(title: string): Locator {
    return this.page
      .getByTestId('up-next-row')
      .filter({hasText: title, visible: true});
  }
}
