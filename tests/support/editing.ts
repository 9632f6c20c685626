import { expect } from './app';
import { downloaded } from './transfers';

/** Taps Save in the editor, and waits for it. */
export async function save(app) {
  await app.button('Save').tap();
  await expect(app.status).toContainText('Saved');
}

/** Goes back from a screen that has nothing unsaved to the library. */
export async function leave(app) {
  await app.page.getByRole('button', { name: 'Back', exact: true }).filter({ visible: true }).tap();
  await app.contents.waitFor();
}

/** The bytes that Export gives for an item of the library. */
export async function exported(app, name) {
  return (await downloaded(app.page, () => app.choose(name, 'Export'))).bytes;
}
