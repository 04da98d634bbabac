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
    await page.waitForLoadState('networkidle');
    await captureScreen('offline-download');
    await runDevAction('Go offline');
    await pressControl(t('offline.download'));
    await page.getByText(t('offline.status.queued')).last().waitFor();
    await captureScreen('offline-queued');
    await runDevAction('Go online');
    await page.getByText(t('offline.keepOpen')).last().waitFor();
    await captureScreen('offline-downloading');
    await page.getByText(t('offline.status.ready')).last().waitFor({ timeout: 300_000 });
    await openUrl('/offline');
    await captureScreen('offline-packs');
  },
};
