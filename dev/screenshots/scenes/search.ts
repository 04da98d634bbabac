import { DEMO_VILLAGES } from '../../demo/demo-locations';
import type { Scenes, SceneTools } from '../scene';
import { captureMap } from './map';

const [, FRENCH_VILLAGE] = DEMO_VILLAGES;

async function searchFor({ page, t }: SceneTools, text: string): Promise<void> {
  await page.getByLabel(t('search.label')).fill(text);
  await page.getByText(t('search.searchBy'), { exact: true }).waitFor({ state: 'hidden' });
  await page.getByText(t('search.searching')).waitFor({ state: 'hidden' });
}

export const scenes: Scenes = {
  britain: async (tools) => {
    const { t, openUrl, pressControl, captureScreen } = tools;
    await openUrl('/');
    await pressControl(t('search.title'));
    await captureScreen('search');
    await searchFor(tools, 'Mere');
    await captureScreen('search-places');
    await searchFor(tools, 'SY123456');
    await captureScreen('search-title-number');
    await searchFor(tools, 'Qqqqzzzz');
    await captureScreen('search-empty');
    await searchFor(tools, '42 Church Lane, GL54 9ZZ');
    await captureScreen('search-street');
    await pressControl('Church Lane');
    await captureMap(tools, 'search-street-on-map');
    await pressControl(t('search.title'));
    await captureScreen('search-recent');
  },

  france: async (tools) => {
    const { t, openUrl, pressControl, captureScreen } = tools;
    const { lat, lon } = FRENCH_VILLAGE.center;
    await openUrl(`/?lat=${lat}&lon=${lon}&pointKind=settlement`);
    await captureMap(tools, 'search-village-on-map');
    await pressControl(t('search.title'));
    await captureScreen('search-france');
    await searchFor(tools, 'section ZA n° 16');
    await captureScreen('search-deed');
    await searchFor(tools, 'Bornéville section ZA n° 999, 10 à 20');
    await captureScreen('search-deed-list');
    await searchFor(tools, '3 rue de la Borne, Bornéville');
    await captureScreen('search-address');
    await pressControl(/^3 Rue de la Borne/);
    await captureMap(tools, 'search-address-on-map');
  },

  saved: async (tools) => {
    const { page, openUrl, runDevAction, captureScreen } = tools;
    await openUrl('/');
    await runDevAction('Sign in as new paid user');
    await runDevAction('Open sample sale in lots');
    await page.getByText('Lot 1', { exact: true }).first().waitFor();
    await openUrl('/search');
    await searchFor(tools, 'lot');
    await captureScreen('search-saved');
  },

  'coordinate-jump': async ({ page, t, openUrl, pressControl, captureScreen }) => {
    await openUrl('/');
    await pressControl(t('coordinateJump.title'));
    await page.getByRole('textbox').first().fill('52.6309');
    await page.getByRole('textbox').last().fill('1.2974');
    await page.getByText(t('coordinateErrors.degrees-in-grid-fields')).waitFor();
    await captureScreen('coordinate-jump');
    await page.getByRole('textbox').first().fill('E 291900, N 92,500');
    await captureScreen('coordinate-jump-pasted');
  },
};
