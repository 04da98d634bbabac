import type { Scenes } from '../scene';

export const scenes: Scenes = {
  summary: async ({ page, t, openUrl, runDevAction, pressControl, captureScreen }) => {
    await openUrl('/projects');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Go offline');
    await runDevAction('Open sample project');
    await page.waitForURL(/\/project\//);
    await pressControl(new RegExp(`^${t('sync.status.offline')}$`));
    await page.getByText(t('sync.backupHint')).waitFor();
    await captureScreen('sync-offline');
    await runDevAction('Go online');
    await page.getByText(t('sync.status.synced')).last().waitFor();
    await captureScreen('sync-complete');

    await pressControl(t('common.back'));
    await pressControl(t('common.photos'), 'tab');
    await pressControl(t('attachment.photoNumber', { number: 1 }));
    await pressControl(t('common.delete'));
    await pressControl(t('common.delete'));
    await openUrl('/recently-deleted');
    await page.getByText(t('deletion.deleteNow')).waitFor();
    await captureScreen('sync-deleted-photo');
    await pressControl(t('deletion.deleteNow'));
    await captureScreen('sync-delete-now');
  },
};
