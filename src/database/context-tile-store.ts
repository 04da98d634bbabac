import { getAccountDirectory } from '@/application/core/account-namespace';
import type { FileStore } from '@/application/core/file-store';
import type { ContextTileStore } from '@/application/plan/context-tile-store';
import { getContextTileKey, type ContextTile } from '@/domain/plan/context-tile';
import type { Tile } from '@/domain/tiles/tile-layers';

function getDirectory(uid: string): string {
  return `${getAccountDirectory(uid)}/plan-context`;
}

function getFileName(tile: Tile, isComplete: boolean): string {
  return `${getContextTileKey(tile)}${isComplete ? '' : '.incomplete'}.json`;
}

function getPath(uid: string, tile: Tile, isComplete: boolean): string {
  return `${getDirectory(uid)}/${getFileName(tile, isComplete)}`;
}

export function createContextTileStore(files: FileStore): ContextTileStore {
  /** A tile was validated when it arrived. An unreadable one is deleted, and so requested again. */
  async function readFile(path: string): Promise<ContextTile | null> {
    if ((await files.getFileSize(path)) === null) {
      return null;
    }
    try {
      return JSON.parse(await files.readText(path));
    } catch {
      await files.deleteFile(path);
      return null;
    }
  }

  return {
    readTile: async (uid, tile) =>
      (await readFile(getPath(uid, tile, true))) ?? readFile(getPath(uid, tile, false)),

    async writeTile(uid, tile, content) {
      await files.writeFile(getPath(uid, tile, content.isComplete), JSON.stringify(content));
      if (content.isComplete) {
        await files.deleteFile(getPath(uid, tile, false));
      }
    },

    async listMissingTiles(uid, tiles) {
      const fileNames = new Set(await files.listDirectory(getDirectory(uid)));
      return tiles.filter((tile) => !fileNames.has(getFileName(tile, true)));
    },

    async deleteOtherTiles(uid, keptTiles) {
      const keptNames = new Set(
        keptTiles.flatMap((tile) => [getFileName(tile, true), getFileName(tile, false)]),
      );
      for (const fileName of await files.listDirectory(getDirectory(uid))) {
        if (!keptNames.has(fileName)) {
          await files.deleteFile(`${getDirectory(uid)}/${fileName}`);
        }
      }
    },
  };
}
