import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './app';

/** Fails the test, but lets it go on, when axe finds a violation on the screen. */
export async function expectAccessible(page, state = undefined) {
  // The only frame is the hidden engine page, and leaving it out makes a scan much quicker.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, state).toEqual([]);
}
