import type { Page } from '@playwright/test';

import { openApp, tapButton } from '../support/navigation';
import { defineScreenState } from './defineScreenState';

async function openSettings(page: Page) {
  await openApp(page, { library: 'sample' });
  await tapButton(page, 'Settings');
}

async function openAppInfo(page: Page) {
  await openSettings(page);
  await tapButton(page, 'About Sheetlark');
}

defineScreenState('settings-main', openSettings);

defineScreenState('settings-privacy', async (page) => {
  await openSettings(page);
  await tapButton(page, 'Privacy');
});

defineScreenState('settings-about', openAppInfo);

defineScreenState('settings-license', async (page) => {
  await openAppInfo(page);
  await tapButton(page, /^Inter typeface/);
});
