import type {Page, Route} from '@playwright/test';

import {getApiUrl} from '../../e2e/support/addresses';

/** Delays or fails API requests whose path and query match a pattern. One fault is active at a time. */
export class FaultInjector {
  private delayedRoutes: Route[] = [];

  constructor(private readonly page: Page) {}

  /** Holds matching requests until `clear` or the next fault. */
  delay(pattern: RegExp) {
    return this.intercept(pattern, route => {
      this.delayedRoutes.push(route);
    });
  }

  /** Answers with an error body, also to the requests that `delay` holds. */
  async fail(pattern: RegExp, status = 500, code = 'internal_error') {
    const respond = (route: Route) =>
      route.fulfill({status, json: {code, message: ''}});
    const delayedRoutes = this.delayedRoutes.splice(0);
    await this.page.route(url => matchesApiUrl(url, pattern), respond);
    await Promise.all(delayedRoutes.map(respond));
  }

  /** Merges `fields` into the server's response. */
  overrideFields(pattern: RegExp, fields: object) {
    return this.intercept(pattern, async route => {
      const response = await route.fetch();
      await route.fulfill({json: {...(await response.json()), ...fields}});
    });
  }

  async clear() {
    this.delayedRoutes = [];
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
  }

  private async intercept(pattern: RegExp, handler: (route: Route) => unknown) {
    await this.clear();
    await this.page.route(url => matchesApiUrl(url, pattern), handler);
  }
}

function matchesApiUrl(url: URL, pattern: RegExp): boolean {
  return url.origin === getApiUrl() && pattern.test(url.pathname + url.search);
}
