import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '../../src/i18n/create-i18n';
import type { TabParamList } from '../../src/navigation/routes';
import { captureWholeScreen } from './capture-whole-screen';
import type { Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../screenshots');

/** A Thursday late in the year, so that the demo fills Year in Review. */
const START_TIME = '2026-12-17T21:00Z';
/** Longer than a toast lasts. */
const TOAST_SKIP_MS = 10_000;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the browser preview in the language of one variant. */
export class AppDriver {
  readonly t: TFunction;
  /** The answer to confirmations and to the app lock's prompt. */
  acceptsDialogs = true;

  constructor(
    readonly page: Page,
    private readonly variant: Variant,
  ) {
    this.t = createI18n(variant.language).t;
    page.on('dialog', (dialog) => (this.acceptsDialogs ? dialog.accept() : dialog.dismiss()));
  }

  async openApp({ isDemo }: { isDemo: boolean }): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto(`/?fontScale=${this.variant.fontScale}${isDemo ? '&demo' : ''}`);
    await this.getControl('heading').waitFor({ timeout: 0 });
    // Selects the Japanese forms of Han characters.
    await this.page.evaluate((lang) => (document.body.lang = lang), this.variant.language);
  }

  /** Sends the app to the background, and returns it to the foreground at `time`. */
  async resumeApp(time: string): Promise<void> {
    await this.setVisibility('hidden');
    await this.page.clock.setSystemTime(time);
    await this.setVisibility('visible');
  }

  /** Returns the first visible control whose name contains `name`. */
  getControl(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  async clickButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }

  async selectRadio(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: keyof TabParamList): Promise<void> {
    await this.getControl('tab', this.t(`app.tabs.${name}`)).click();
  }

  async navigateBack(): Promise<void> {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  async pickFile(buttonName: string, name: string, buffer: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.clickButton(buttonName);
    await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  async skipToast(): Promise<void> {
    await this.getControl('alert').waitFor();
    await this.page.clock.fastForward(TOAST_SKIP_MS);
    await this.getControl('alert').waitFor({ state: 'hidden' });
  }

  async captureScreen(name: string, maxHeight?: number): Promise<void> {
    const outputPath = path.join(OUTPUT_DIRECTORY, this.variant.name, `${name}.png`);
    await captureWholeScreen(this.page, { outputPath, viewport: this.variant.viewport, maxHeight });
  }

  /** Captures the screen that `buttonName` opens, and returns from it. */
  async captureDestination(
    buttonName: string | RegExp,
    name: string,
    maxHeight?: number,
  ): Promise<void> {
    await this.clickButton(buttonName);
    await this.captureScreen(name, maxHeight);
    await this.navigateBack();
  }

  private async setVisibility(state: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
