import { getButton, openApp, tapButton } from '../support/navigation';
import { defineScreenState } from './defineScreenState';

defineScreenState('unexpected-error', async (page) => {
  await openApp(page, { camera: 'render-error' });
  // A development bundle covers the screen with its own report of the error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await tapButton(page, 'New worksheet');
  await getButton(page, 'Back to Library').waitFor();
});
