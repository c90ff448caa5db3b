import path from 'node:path';

import {expect, type Locator, type Page} from '@playwright/test';

import {REPOSITORY_ROOT} from '../../e2e/support/processes';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Covers list measurement, debounced input and the fade-in of artwork. */
const LAYOUT_DELAY_MS = 400;
/** `pauseAt` refuses a time that the page's clock has passed when the call arrives. */
const PAUSE_LEAD_MS = 500;

/** Part of a visible text, or an element. */
type Marker = string | RegExp | Locator;

/** Writes screenshots/<name>.<color scheme>.png. */
export class ScreenRecorder {
  constructor(private readonly page: Page) {}

  /** Captures the state in both themes once `marker` is visible. */
  async capture(name: string, marker: Marker) {
    await this.waitForMarker(name, marker);
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.page.waitForFunction(() =>
      Array.from(document.images).every(
        // An image outside the window loads lazily.
        image => {
          const {top, bottom} = image.getBoundingClientRect();
          return image.complete || bottom <= 0 || top >= innerHeight;
        },
      ),
    );
    await this.saveImages(name);
  }

  /** Captures a state that a timer of the app would end before the second image. */
  async captureTransient(name: string, marker: Marker) {
    await this.waitForMarker(name, marker);
    const pageTimeMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(pageTimeMs + PAUSE_LEAD_MS);
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.saveImages(name);
    await this.page.clock.resume();
  }

  captureSkeleton(name: string) {
    return this.capture(name, this.page.getByLabel('Loading', {exact: true}));
  }

  /** Scrolls whatever lies under the middle of the screen. */
  async scrollBy(distance: number) {
    const {width, height} = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  private async waitForMarker(name: string, marker: Marker) {
    const locator =
      typeof marker === 'string' || marker instanceof RegExp
        ? this.page.getByText(marker)
        : marker;
    // A soft assertion still saves the image, which shows what appeared instead.
    await expect
      .soft(locator.filter({visible: true}).first(), name)
      .toBeVisible();
  }

  private async saveImages(name: string) {
    for (const colorScheme of COLOR_SCHEMES) {
      await this.page.emulateMedia({colorScheme});
      await this.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`),
      });
    }
    await this.page.emulateMedia({colorScheme: COLOR_SCHEMES[0]});
  }
}
