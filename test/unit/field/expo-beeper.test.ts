import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { expect, test, vi } from 'vitest';
import { createExpoBeeper } from '@/infrastructure/field/expo-beeper';

vi.mock('expo-audio', () => ({
  createAudioPlayer: vi.fn(),
  setAudioModeAsync: vi.fn(async () => undefined),
}));

/** Like the native player, it is silent at the end of the sound until it is rewound. */
function createNativePlayer() {
  const player = {
    audibleCount: 0,
    isAtStart: true,
    play() {
      player.audibleCount += player.isAtStart ? 1 : 0;
      player.isAtStart = false;
    },
    async seekTo(seconds) {
      player.isAtStart = seconds === 0;
    },
    remove: vi.fn(),
    release: vi.fn(),
  };
  return player;
}

function startBeeper() {
  createAudioPlayer.mockReset().mockImplementation(createNativePlayer);
  const onError = vi.fn();
  const player = createExpoBeeper(onError).createPlayer();
  const nativePlayers = createAudioPlayer.mock.results.map(({ value }) => value);
  return { player, nativePlayers, onError };
}

test('sounds every beep of a long series', () => {
  const { player, nativePlayers } = startBeeper();

  Array.from({ length: 9 }, player.playBeep);

  expect(nativePlayers.map(({ audibleCount }) => audibleCount)).toEqual([3, 3, 3]);
});

test('plays in silent mode without interrupting other audio', () => {
  startBeeper();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('reports failing playback once instead of throwing', async () => {
  const { player, nativePlayers, onError } = startBeeper();
  for (const nativePlayer of nativePlayers) {
    nativePlayer.play = () => {
      throw new Error('session activation failed');
    };
  }

  Array.from({ length: 3 }, player.playBeep);

  await expect.poll(() => onError).toHaveBeenCalledOnce();
});

test('releases every native player', () => {
  const { player, nativePlayers } = startBeeper();

  player.release();

  nativePlayers.forEach(({ release }) => expect(release).toHaveBeenCalledOnce());
});
