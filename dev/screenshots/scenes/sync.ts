import type { Scenes } from '../scene';

export const scenes: Scenes = {
  summary: async ({ page, t, openUrl, runDevAction, pressControl, captureScreen }) => {
    await openUrl('/projects');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Go offline');
    await runDevAction('Open sample project');
    await page.waitForURL(/\/project\//);
    await pressControl(t('sync.status.offline'));
    await page.getByText(t('sync.backupHint')).waitFor();
    await captureScreen('sync-offline');
    await runDevAction('Go online');
    await page.getByText(t('sync.status.synced')).last().waitFor();
    await captureScreen('sync-complete');
  },
};
