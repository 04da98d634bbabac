import { Asset } from 'expo-asset';
import { strFromU8, unzipSync } from 'fflate';
import type { CoreAdapters } from '@/application/core/core-services';

const gridAssets = require.context('../../../assets/grids', false, /\.gsb$/);
/** Written by `packLanguages` when Metro starts. */
const languageAssets = require.context('../../../assets/languages', false, /\.zip$/);

export function createAssetReaders(
  readUri: (uri: string) => Promise<ArrayBuffer>,
): Pick<CoreAdapters, 'readGridFile' | 'loadLanguagePack'> {
  async function readAsset(assetId: number): Promise<ArrayBuffer> {
    // In a release build `downloadAsync` copies the embedded asset and needs no network.
    const asset = await Asset.fromModule(assetId).downloadAsync();
    return readUri(asset.localUri ?? asset.uri);
  }

  return {
    readGridFile: (fileName) => readAsset(gridAssets(`./${fileName}`)),
    async loadLanguagePack(language) {
      const archive = new Uint8Array(await readAsset(languageAssets(`./${language}.zip`)));
      return JSON.parse(strFromU8(unzipSync(archive)['pack.json']));
    },
  };
}
