import { expect, type Locator, type Page } from '@playwright/test';

import { buildNamePattern, type ControlName } from '../../test/controlName.ts';

/** Thursday 21 January 2027, 15:41 in the configured time zone. */
const DEFAULT_NOW = '2027-01-21T15:41:00-05:00';
const ATTEMPT_TIMEOUT_MS = 3000;

/** Operates the preview as a user does: by role and exact accessible name. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {}

  /** Opens `url` with the clock running from `now`, and waits for the first screen. */
  async open(url = '/', now = DEFAULT_NOW) {
    await this.page.clock.setSystemTime(now);
    await this.page.goto(this.addFontScale(url));
    await this.waitForLaunch();
  }

  async reload() {
    await this.page.goto(this.addFontScale(this.page.url()));
    await this.waitForLaunch();
  }

  /** Moves the clock forward without running timers, like time spent in the background. */
  async advanceClock(durationMs: number) {
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + durationMs);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: ControlName): Locator {
    return this.page.getByRole(role, { name: buildNamePattern(name) });
  }

  /** Returns the visible elements with `text`, except those of covered screens. */
  getText(text: ControlName): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Of several matches, presses the first that no sheet or other screen covers. */
  async pressControl(role: Parameters<Page['getByRole']>[0], name: ControlName) {
    const matches = this.getControl(role, name);
    const matchesInSheet = this.page.getByRole('dialog').locator(matches);
    let attemptCount = 0;
    let control: Locator;
    await matches.first().waitFor();
    await expect(async () => {
      const candidates = [...(await matchesInSheet.all()).reverse(), ...(await matches.all())];
      control = candidates[attemptCount % candidates.length] ?? matches.first();
      attemptCount += 1;
      await control.click({ trial: true, timeout: ATTEMPT_TIMEOUT_MS });
    }).toPass({ intervals: [50], timeout: 15 * ATTEMPT_TIMEOUT_MS });
    await control.click();
  }

  pressButton(name: ControlName) {
    return this.pressControl('button', name);
  }

  /** Presses a chip, a segment or an option row. */
  selectOption(name: ControlName) {
    return this.pressControl('radio', name);
  }

  openTab(name: ControlName) {
    return this.pressControl('tab', name);
  }

  async closeSheet() {
    await this.pressButton('Close sheet');
    await this.page.locator('[role="dialog"]').waitFor({ state: 'detached' });
  }

  async chooseFile(name: string, content: string | Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(/^(Choose a|Choose another|Change) file$/);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  fillField(label: ControlName, text: string) {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  /** Sets a date row. `value` is "2027-01-21" or "2027-01-21T09:00". */
  async pickDate(label: string, value: string) {
    const row = new RegExp(`^${label}, `);
    await this.pressButton(row);
    await this.page.getByLabel(`${label} picker`).fill(value);
    await this.pressButton(row);
  }

  private addFontScale(url: string) {
    if (this.fontScale === 1) return url;
    return `${url}${url.includes('?') ? '&' : '?'}fontScale=${this.fontScale}`;
  }

  private async waitForLaunch() {
    await this.page.getByRole('button').first().waitFor({ timeout: 110_000 });
  }
}
