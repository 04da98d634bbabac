import type { Scenes } from '../scene';

export const scenes: Scenes = {
  'not-found': async ({ openUrl, captureScreen }) => {
    await openUrl('/unknown-route');
    await captureScreen('not-found');
  },
};
