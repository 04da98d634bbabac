import { renderApp } from './render-app';
import { enterText, pressButton } from './user-actions';

export function renderAppWithMapAt(center) {
  return renderApp({
    prepare: ({ lastCamera }) => lastCamera.updateState(() => ({ center, zoom: 16 })),
  });
}

export async function searchFor(text) {
  await pressButton('Search');
  await enterText('Parcel ID, place or coordinate', text);
}
