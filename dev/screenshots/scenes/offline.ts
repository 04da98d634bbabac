import type { Scenes } from '../scene';

export const scenes: Scenes = {
  download: async ({ page, t, openUrl, runDevAction, pressControl, captureScreen }) => {
    await openUrl('/offline');
    await captureScreen('offline-empty');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample project');
    await page.waitForURL(/\/project\//);
    await openUrl(`/download?projectId=${page.url().split('/').at(-1)}`);
    await page.getByText(t('offline.estimatedSize')).waitFor();
    await captureScreen('offline-download');
    await pressControl(t('offline.download'));
    await page.getByText(t('offline.keepOpen')).last().waitFor();
    await captureScreen('offline-downloading');
    await page.getByText(t('offline.status.ready')).last().waitFor({ timeout: 300_000 });
    await openUrl('/offline');
    await captureScreen('offline-packs');
  },
};
