import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { Beeper } from '@/application/field/field-ports';
import beepSound from '../../../assets/sounds/beep.wav';

/** Seeking is asynchronous, so one player rewinds while another plays. */
const PLAYER_COUNT = 3;

/** `onError` receives the first failure of each player set; guidance continues without sound. */
export function createExpoBeeper(onError: (error: unknown) => void): Beeper {
  return {
    createPlayer() {
      setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
        onError,
      );
      const players = Array.from({ length: PLAYER_COUNT }, () =>
        createAudioPlayer(beepSound, { keepAudioSessionActive: true }),
      );
      let playerIndex = 0;
      let hasFailed = false;

      async function playAndRewindNext(
        player: AudioPlayer,
        nextPlayer: AudioPlayer,
      ): Promise<void> {
        player.play();
        await nextPlayer.seekTo(0, 0, 0);
      }

      function reportFirstError(error: unknown): void {
        if (!hasFailed) {
          hasFailed = true;
          onError(error);
        }
      }

      return {
        playBeep() {
          const player = players[playerIndex];
          playerIndex = (playerIndex + 1) % PLAYER_COUNT;
          // On iOS `play` throws while a phone call holds the audio session.
          playAndRewindNext(player, players[playerIndex]).catch(reportFirstError);
        },
        release() {
          for (const player of players) {
            player.remove();
            player.release();
          }
        },
      };
    },
  };
}
