import { expect } from '@playwright/test';
import jpeg from 'jpeg-js';

const SHEET_MS = 350;

/** The app in a browser profile of its own, driven as a user would. */
export class Phone {
  errors = [];

  static async create(browser, site, { width = 390, height = 844, controls, ...options } = {}) {
    const context = await browser.newContext({
      baseURL: site,
      viewport: { width, height },
      timezoneId: 'America/Denver',
      ...options,
    });
    if (controls) {
      const stored = JSON.stringify({ state: controls, version: 0 });
      await context.addInitScript((value) => void (localStorage['hachure-dev'] ??= value), stored);
    }
    const phone = Object.assign(new Phone(), { site, context, page: await context.newPage() });
    phone.page.on('pageerror', (error) => phone.errors.push(error.stack));
    phone.page.on('console', (message) => {
      // The browser itself logs each 404, which from the tile service is an ordinary answer.
      const isTile = message.location().url.includes('/MapServer/tile/');
      if (message.type() === 'error' && !isTile)
        phone.errors.push(`${message.text()} ${message.location().url}`);
    });
    return phone;
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor();
    if (/^\/($|\?)/.test(path)) await this.settle();
  }

  /** Waits until the map has stopped moving and has drawn all that it can. */
  async settle() {
    await this.page.evaluate(async (quietMs) => {
      for (
        let since = Date.now();
        Date.now() - since < quietMs;
        await new Promise(requestAnimationFrame)
      ) {
        const map = window.hachureMap;
        if (!map?.getLayer('flags-discs') || map.isMoving() || !map.loaded()) since = Date.now();
      }
    }, SHEET_MS);
  }

  role = (role, name) => this.page.getByRole(role, { name, exact: true }).last();
  button = (name) => this.role('button', name);
  field = (name) => this.role('textbox', name);
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  choose = (name) => this.role('radio', name).click();
  tab = (name) => this.role('tab', name).click();
  sees = (text, timeout) => expect(this.text(text)).toBeVisible({ timeout });

  async press(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** The value on the tile with this label. */
  async figure(label) {
    const name = await this.role('group', new RegExp(`^${label}: `)).getAttribute('aria-label');
    return name.slice(label.length + 2);
  }

  /** Sets the pretend phone's state, as the dev panel does. */
  set = (controls) =>
    this.page.evaluate((state) => window.hachure.controls.setState(state), controls);

  /** What the phone has been asked to do: haptics, vibrations and the like. */
  effects = () => this.page.evaluate(() => window.hachure.system.effects.getState());

  /** Evaluates `read` on the running app. */
  async app(read, argument) {
    return (await this.page.evaluateHandle(() => window.hachure.open())).evaluate(read, argument);
  }

  rows = (table) =>
    this.app(
      async ({ library }, name) => (await library.loaded, library.state.getState()[name].all()),
      table,
    );

  /** The features of one of the map's sources. */
  drawn = (source) =>
    this.page.evaluate(
      (id) => window.hachureMap.getSource(id)?.serialize().data.features ?? [],
      source,
    );

  pointOf = ({ lat, lon }) =>
    this.page.evaluate((at) => ({ ...window.hachureMap.project(at) }), [lon, lat]);

  async tapAt(place) {
    await this.settle();
    const { x, y } = await this.pointOf(place);
    await this.page.mouse.click(x, y);
  }

  async longPress(x, y) {
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.sees('New flag');
    await this.page.mouse.up();
  }

  async drag(from, to, steps = 8) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps });
    // A finger that has come to rest does not fling the map.
    await this.page.waitForTimeout(200);
    await this.page.mouse.up();
  }

  /** Replaces the sample walker's fixes with these, in order. */
  async moveThrough(fixes) {
    await this.set({ gps: false });
    await this.page.evaluate(async (all) => {
      for (const fix of all) {
        await new Promise((resolve) => setTimeout(resolve, 4));
        await window.hachure.location.deliver(fix);
      }
    }, fixes);
  }

  /** Cuts the browser's network. The app's own files still load, as an installed app's would. */
  async goOffline() {
    await this.context.route(`${this.site}/**`, async (route) => {
      const reply = await fetch(route.request().url());
      await route.fulfill({
        contentType: reply.headers.get('content-type'),
        body: Buffer.from(await reply.arrayBuffer()),
      });
    });
    await this.context.setOffline(true);
  }

  /** Downloads the ground in view, from the map. */
  async download({ name = 'Home range', zoom = 14 } = {}) {
    await this.press('Menu', 'Download area');
    await this.settle();
    await this.choose(`Max zoom ${zoom}`);
    await this.field('Name').fill(name);
    await this.press('Download');
    await this.sees(`“${name}” is ready to use with no signal`, 120_000);
    return (await this.rows('areas')).find((area) => area.name === name);
  }

  /** Answers the file picker that a button opens. */
  async pickFile(button, name, content) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(button),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Imports a file from the map's menu. */
  async importFile(content) {
    await this.press('Menu');
    await this.pickFile('Import', 'attachment', content);
    await this.press('Confirm import');
    await this.sees('Import finished');
  }

  /** The file that a button shares. */
  async sharedBy(button) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(button)]);
    return {
      name: download.suggestedFilename(),
      bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
    };
  }

  /** The share of the middle of the map that is not the blank color. */
  async drawnShare() {
    await this.settle();
    const picture = await this.page.screenshot({
      type: 'jpeg',
      quality: 100,
      clip: { x: 20, y: 260, width: 290, height: 330 },
    });
    const { data } = jpeg.decode(picture);
    const blank = [0xe6, 0xe8, 0xe1];
    let drawn = 0;
    for (let at = 0; at < data.length; at += 4) {
      if (blank.some((value, part) => Math.abs(data[at + part] - value) > 2)) drawn++;
    }
    return drawn / (data.length / 4);
  }
}
