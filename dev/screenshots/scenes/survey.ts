import { readFile } from 'node:fs/promises';
import type { Scenes, SceneTools } from '../scene';

const POINT_ROWS = [
  'Gate,408990.15,212550.80',
  'Oak,408982.62,212638.31',
  'P3,409071.40,212671.07',
  'Trough,409089.28,212581.12',
];

async function pickFile(
  { page, pressControl }: SceneTools,
  controlName: string,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(controlName);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function pressProjectAction(tools: SceneTools, actionName: string): Promise<void> {
  const { t, openUrl, runDevAction, pressControl } = tools;
  await openUrl('/projects');
  await runDevAction('Sign in as new paid user');
  await runDevAction('Open sample project');
  await pressControl(t('common.moreActions'));
  await pressControl(actionName);
}

export const scenes: Scenes = {
  import: async (tools) => {
    const { page, t, pressControl, captureScreen } = tools;
    await pressProjectAction(tools, t('projectDetail.import'));
    await page.getByText(t('import.introTitle')).waitFor();
    await captureScreen('import');
    const pointList = ['Name,Easting,Northing', ...POINT_ROWS].join('\n');
    await pickFile(
      tools,
      t('import.chooseFile'),
      'Fence pegs.csv',
      pointList.replace('409071', '4O9071'),
    );
    await page.getByText(t('import.refused')).waitFor();
    await captureScreen('import-refused');
    await pickFile(tools, t('import.chooseAnotherFile'), 'Fence pegs.csv', pointList);
    await page.getByText(t('import.pointListType')).waitFor();
    await captureScreen('import-preview');
    await pickFile(tools, 'Fence pegs.csv', 'Fence pegs.txt', POINT_ROWS.join('\n'));
    await pressControl(/^E 408990/, 'radio');
    await captureScreen('import-question');
    await pressControl(/^E 212550/, 'radio');
    await page.getByText(t('import.positionWarnings.far-from-project')).waitFor();
    await captureScreen('import-warning');
  },

  archive: async (tools) => {
    const { page, t, openUrl, pressControl, captureScreen } = tools;
    await pressProjectAction(tools, t('projectDetail.exportArchive'));
    await page.getByText(t('archive.exportIntro')).waitFor();
    await captureScreen('archive-export');
    const pendingDownload = page.waitForEvent('download');
    await pressControl(t('archive.export'));
    const download = await pendingDownload;
    const archiveBytes = await readFile(await download.path());
    await openUrl('/archive-import');
    await captureScreen('archive-import');
    await pickFile(tools, t('import.chooseFile'), download.suggestedFilename(), archiveBytes);
    await page.getByText(t('archive.importNote')).waitFor();
    await captureScreen('archive-import-preview');
  },
};
