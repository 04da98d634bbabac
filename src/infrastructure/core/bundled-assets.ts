import { Asset } from 'expo-asset';
import type { CoreAdapters } from '@/application/core/core-services';
import { unzipLanguagePack } from './unzip-language-pack';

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
    loadLanguagePack: async (language) =>
      unzipLanguagePack(new Uint8Array(await readAsset(languageAssets(`./${language}.zip`)))),
  };
}
