import { test } from '@playwright/test';
import { AppDriver } from './app-driver';
import { captureImportScreens, captureRestoreScreens } from './data-transfer-screens';
import {
  captureHabitScreens,
  captureInsightScreens,
  captureSettingsScreens,
  captureSubscriptionScreens,
  captureTodayScreens,
} from './demo-screens';
import {
  captureDatabaseRetryScreen,
  captureEmptyScreens,
  captureFirstWeekScreens,
  captureLockScreen,
} from './new-user-screens';
import { VARIANTS } from './variants';

// A page load is slow, so each test captures all the screens of one data set.
for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    const { language: locale, colorScheme, viewport } = variant;
    test.use({ locale, colorScheme, viewport });

    test('captures the screens of a new user', async ({ page }) => {
      const app = new AppDriver(page, variant);
      await app.openApp({ isDemo: false });
      await captureEmptyScreens(app);
      await captureFirstWeekScreens(app);
      await captureImportScreens(app);
      await captureRestoreScreens(app);
      await captureLockScreen(app);
      await captureDatabaseRetryScreen(app);
    });

    test('captures the screens with a year of demo data', async ({ page }) => {
      const app = new AppDriver(page, variant);
      await app.openApp({ isDemo: true });
      await captureTodayScreens(app);
      await captureHabitScreens(app);
      await captureInsightScreens(app);
      await captureSettingsScreens(app);
      await captureSubscriptionScreens(app);
    });
  });
}
