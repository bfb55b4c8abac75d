import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';

const SHEETS = [
  ['Menu'],
  ['Layers'],
  ['Search'],
  ['Measure'],
  ['Record'],
  ['Menu', 'Download area'],
  ['Menu', 'Plan a route'],
];

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any route or sheet in ${colorScheme}`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({ colorScheme });
    const faults = [];
    async function audit(place) {
      await phone.page.waitForTimeout(400);
      const { violations } = await new AxeBuilder({ page: phone.page })
        .include('#root')
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      faults.push(
        ...serious.map(({ id, nodes }) => `${place}: ${id}: ${nodes[0].html.slice(0, 160)}`),
      );
    }

    await phone.open();
    await phone.set({ gps: false });
    await audit('the map');
    await phone.download();
    for (const buttons of SHEETS) {
      await phone.press(...buttons);
      await audit(buttons.at(-1));
      await phone.press('Close');
    }

    const visits = {
      Flags: ['Thistle Peak', 'Edit', 'Navigate', 'End'],
      Trails: ['Raven Trail', 'Follow', 'End', /±16 ft/, 'Back'],
      Downloads: ['Export', 'Close'],
      Settings: ['Types', 'Summit', 'Close', 'Back', 'Transfer', 'Back', 'About'],
    };
    for (const [tab, buttons] of Object.entries(visits)) {
      await phone.tab(tab);
      await audit(tab);
      for (const button of buttons) {
        await phone.press(button);
        if (!['Close', 'Back', 'End'].includes(button)) await audit(button);
      }
    }
    expect(faults).toEqual([]);
  });
}
