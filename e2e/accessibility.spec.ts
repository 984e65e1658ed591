import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/test';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on the main screens in the ${colorScheme} theme`, async ({ app, page }) => {
    const found = [];
    const check = async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      found.push(...serious.map(({ id }) => `${screen}: ${id}`));
    };
    await page.emulateMedia({ colorScheme });
    await app.startShoot();
    await app.log('Good', 'Circle');
    await check('slate');
    await app.open('file');
    await check('counter');
    await app.tap('Done', 'Back');
    await check('project');
    await app.tap('Back');
    await check('projects');
    await app.tap('Menu', 'Settings');
    await check('settings');
    expect(found).toEqual([]);
  });
}
