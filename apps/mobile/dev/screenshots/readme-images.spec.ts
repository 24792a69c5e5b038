// To publish an image, run from the repository root:
// pngquant --force --strip --output docs/images/screens-light.png screenshots/screens-light.png
import path from 'node:path';
import { type Page, test } from '@playwright/test';
import { darkTheme, lightTheme, type Theme } from '../../src/ui/theme-tokens';
import { AppDriver, OUTPUT_DIRECTORY } from './app-driver';
import { waitUntilIdle } from './capture-whole-screen';
import { DARK_VARIANT, LIGHT_VARIANT } from './variants';

const THEMES = { light: lightTheme, dark: darkTheme };

for (const variant of [LIGHT_VARIANT, DARK_VARIANT]) {
  test.describe(variant.name, () => {
    test.use({ colorScheme: variant.colorScheme, deviceScaleFactor: 1.5 });

    test('captures the README image', async ({ page }) => {
      const app = new AppDriver(page, variant);
      await app.openApp({ isDemo: true });
      const images = await captureMainScreens(app);
      await renderImageRow(page, images, THEMES[variant.colorScheme]);
      const outputPath = path.join(OUTPUT_DIRECTORY, `screens-${variant.name}.png`);
      await page.getByRole('main').screenshot({ path: outputPath });
    });
  });
}

async function captureMainScreens(app: AppDriver): Promise<Buffer[]> {
  const { page, t } = app;
  async function captureViewport(): Promise<Buffer> {
    await waitUntilIdle(page);
    return page.screenshot();
  }

  await app.getControl('checkbox', 'Morning walk').click();
  await app.getControl('checkbox', 'Read 20 minutes').click();
  await app.getControl('checkbox', 'Drink water').click();
  await app.getControl('checkbox', t('mood.tag.calm')).click();
  await app.selectRadio(t('mood.score.4'));
  const today = await captureViewport();
  await app.openTab('Insights');
  const insights = await captureViewport();
  await app.clickButton(t('yearInReview.title'));
  const yearInReview = await captureViewport();
  await app.navigateBack();
  await app.getControl('heading', t('insights.patterns.title')).evaluate((heading) => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
  const patterns = await captureViewport();
  await app.openTab('Habits');
  await app.clickButton('Morning walk');
  const habitDetail = await captureViewport();
  return [today, habitDetail, insights, patterns, yearInReview];
}

async function renderImageRow(page: Page, images: Buffer[], { colors }: Theme): Promise<void> {
  const imageElements = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 24px; padding: 32px; background: ${colors.divider} }
      img { width: 390px; padding: 8px 0; border-radius: 32px; background: ${colors.background} }
    </style>
    <main>${imageElements.join('')}</main>`);
}
