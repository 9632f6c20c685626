import { test as base, expect } from '@playwright/test';

import { Finger } from './finger';
import { serve } from './serve';

/** Matches an accessible name that is `name`, with or without details after a comma. */
export const named = (name) => new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,|$)`);

/** The built app, as a person sees it. */
export class App {
  constructor(
    readonly page,
    readonly finger,
    readonly origin,
  ) {}

  async start() {
    await this.page.goto(this.origin);
    await this.page.getByTestId('contents').waitFor();
  }

  get contents() {
    return this.page.getByRole('list', { name: 'Contents' });
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  get status() {
    return this.page.getByRole('status');
  }

  get alert() {
    return this.page.getByRole('alert');
  }

  button(name, within = this.page) {
    return within.getByRole('button', { name, exact: true }).first();
  }

  item(name) {
    return this.contents.getByRole('listitem', { name: named(name) });
  }

  treeRow(name, within = this.page) {
    return within.getByRole('treeitem', { name: named(name) });
  }

  /** Opens the menu of an item in the contents pane (or `within` another place) and picks an entry. */
  async choose(name, entry, within = this.contents) {
    await this.button(`Actions for ${name}`, within).tap();
    await this.page.getByRole('menuitem', { name: entry, exact: true }).tap();
  }

  async createFolder(name) {
    await this.button('New folder').tap();
    await this.dialog.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.button('Create', this.dialog).tap();
    await this.dialog.waitFor({ state: 'hidden' });
  }

  /** Files are paths, or `{ name, mimeType, buffer }`. Does not wait for the import to end. */
  async pick(files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Import').tap();
    await (await chooser).setFiles(files);
  }
}

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serve('dist');
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Errors in the page, and requests that leave the app's origin. Any of them fails the test. */
  problems: [
    async ({ context, origin }, provide) => {
      const problems = [];
      context.on('weberror', (error) => problems.push(`page error: ${error.error().stack}`));
      context.on(
        'console',
        (message) => message.type() === 'error' && problems.push(`console: ${message.text()}`),
      );
      context.on('request', (request) => {
        const url = request.url();
        if (!url.startsWith(`${origin}/`) && !/^(blob|data|about):/.test(url))
          problems.push(`request: ${url}`);
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, origin }, provide) => {
    const app = new App(page, await Finger.on(page), origin);
    await app.start();
    await provide(app);
  },
});

export { expect };
