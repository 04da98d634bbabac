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

async function openSampleProject({ openUrl, runDevAction }: SceneTools): Promise<void> {
  await openUrl('/projects');
  await runDevAction('Sign in as new paid user');
  await runDevAction('Open sample project');
}

async function openImport(tools: SceneTools): Promise<void> {
  const { page, t, pressControl } = tools;
  await openSampleProject(tools);
  await pressControl(new RegExp(t('common.drawings')), 'tab');
  await pressControl(t('import.title'));
  await page.getByText(t('import.introTitle')).waitFor();
}

/** The points as an outline, a fence and pegs, each on its own layer. */
function createSurveyDxf(): string {
  const positions = POINT_ROWS.map((row) => row.replace(/.*,(.*),(.*)/, '10 $1 20 $2'));
  const entities = [
    `0 LWPOLYLINE 8 Paddock 70 1 ${positions.join(' ')}`,
    `0 LWPOLYLINE 8 Fence ${positions[0]} ${positions[2]}`,
    `0 TEXT 8 Paddock ${positions[0]} 1 Paddock`,
    ...positions.map((position) => `0 POINT 8 Pegs ${position}`),
  ];
  return `0 SECTION 2 ENTITIES ${entities.join(' ')} 0 ENDSEC 0 EOF`.replaceAll(' ', '\n');
}

export const scenes: Scenes = {
  import: async (tools) => {
    const { page, t, pressControl, captureScreen } = tools;
    await openImport(tools);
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

  'import-site-grid': async (tools) => {
    const { page, t, pressControl, captureScreen } = tools;
    await openImport(tools);
    await pickFile(tools, t('import.chooseFile'), 'Obra.csv', 'E,N\n1000,2000\n1040,2025');
    await pressControl(new RegExp(t('common.country')));
    await pressControl(t('countries.PT'), 'radio');
    await page.getByText(t('import.siteGridWarning')).waitFor();
    await captureScreen('import-site-grid');
  },

  'import-layers': async (tools) => {
    const { page, t, pressControl, captureScreen } = tools;
    await openImport(tools);
    await pickFile(tools, t('import.chooseFile'), 'Survey.dxf', createSurveyDxf());
    await page.getByText(t('import.pointListType')).waitFor();
    await captureScreen('import-dxf');
    await pressControl(new RegExp(t('import.layers')));
    await page.getByRole('checkbox').first().waitFor();
    await captureScreen('import-layers');
  },

  archive: async (tools) => {
    const { page, t, openUrl, pressControl, captureScreen } = tools;
    await openSampleProject(tools);
    await pressControl(t('common.moreActions'));
    await pressControl(t('projectDetail.exportArchive'));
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
