import type { Scenes, SceneTools } from '../scene';

async function captureLinkPage({ page, t, captureScreen }: SceneTools, url: string): Promise<void> {
  await page.goto(url);
  await captureScreen('link-page');
  await page
    .getByText(t('report.parcelNumber', { number: 1 }))
    .evaluate((overline) => overline.scrollIntoView());
  await captureScreen('link-page-parcel');
  await page.goto(url.slice(0, -1));
  await captureScreen('link-page-unavailable');
}

export const scenes: Scenes = {
  export: async ({ page, t, openUrl, runDevAction, pressControl, captureScreen }) => {
    await openUrl('/projects');
    await runDevAction('Sign in as new free user');
    await runDevAction('Open sample project');
    await pressControl(t('projectDetail.export'));
    await captureScreen('export');

    await pressControl(t('common.parcels'));
    await captureScreen('export-selection');
    await pressControl(t('common.close'));

    await pressControl(t('export.formats.plan'), 'radio');
    await page.getByRole('textbox', { name: t('planSheet.reference') }).fill('HF/2026/17');
    await captureScreen('export-plan');

    await pressControl('PNG', 'radio');
    await page.getByText(t('export.imagePreview')).waitFor();
    await page.getByRole('img').last().scrollIntoViewIfNeeded();
    await captureScreen('export-image');

    await pressControl(t('common.back'));
    await pressControl(t('projectDetail.emailReport'));
    await pressControl(t('emailReport.send'));
    await page.getByText(t('emailReport.invalidRecipient')).waitFor();
    await captureScreen('email-report-invalid');
    await page.getByRole('textbox').fill('solicitor@example.test');
    await captureScreen('email-report');
    await pressControl(t('emailReport.send'));
    await page.getByRole('button', { name: t('common.done') }).waitFor();
    await captureScreen('email-report-sent');
  },

  share: async (tools) => {
    const { page, t, openUrl, runDevAction, pressControl, captureScreen } = tools;
    await openUrl('/projects');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample project');
    await pressControl(t('projectDetail.shareLink'));
    await page.getByText(t('publicLink.preview')).waitFor();
    await captureScreen('share-preview');

    await pressControl(t('export.includePhotos'), 'switch');
    await page.getByText(t('publicLink.languageHint')).scrollIntoViewIfNeeded();
    await captureScreen('share-photos');

    await pressControl(t('common.notes'));
    await captureScreen('share-notes');
    await pressControl(t('common.close'));

    await pressControl(t('publicLink.create'));
    const url = await page.getByText(/^http/).innerText();
    await captureScreen('share-link');
    await runDevAction('Go offline');
    await page.getByText(t('publicLink.offline')).waitFor();
    await captureScreen('share-offline');
    await captureLinkPage(tools, url);
  },
};
