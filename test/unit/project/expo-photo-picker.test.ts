import { expect, test, vi } from 'vitest';
import { expoPhotoPicker } from '@/infrastructure/project/expo-photo-picker';

vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'gate' }, { uri: 'damaged' }, { uri: 'stone' }],
  }),
}));
vi.mock('@/infrastructure/photo/save-reduced-jpeg', () => ({
  saveReducedJpeg: async (uri) =>
    uri === 'damaged' ? Promise.reject(new Error('injected fault')) : { uri: `${uri}.jpg` },
}));

test('continues after a photo that cannot be decoded', async () => {
  expect(await expoPhotoPicker.pickPhotos('library', 20)).toEqual({
    uris: ['gate.jpg', 'stone.jpg'],
    unreadableCount: 1,
  });
});
