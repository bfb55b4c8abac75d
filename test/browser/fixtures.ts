import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';
import { serveSite } from './site';

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const site = await serveSite();
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** Gives phones with nothing on them. An error in the console of any of them fails the test. */
  newPhone: async ({ browser, site }, provide) => {
    const phones = [];
    await provide(async (options) => {
      phones.push(await Phone.create(browser, site, options));
      return phones.at(-1);
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => {
    const phone = await newPhone();
    await phone.open();
    await provide(phone);
  },
});

export { expect };
