import type { Scenes } from '../scene';

export const scenes: Scenes = {
  articles: async ({ openUrl, captureScreen }) => {
    await openUrl('/guide');
    await captureScreen('guide');
    await openUrl('/guide/accuracy');
    await captureScreen('guide-article');
  },
};
