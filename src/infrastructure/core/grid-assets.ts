import { Asset } from 'expo-asset';
import belgianGrid from '../../../assets/grids/be_bd72_120s.gsb';
import czechGrid from '../../../assets/grids/cz_sjtsk_120s.gsb';
import britishGrid from '../../../assets/grids/gb_ostn15_stride4.gsb';
import dutchGrid from '../../../assets/grids/nl_rdtrans2018_120s.gsb';
import slovakGrid from '../../../assets/grids/sk_sjtsk_120s.gsb';

const GRID_ASSETS: Record<string, number> = {
  'be_bd72_120s.gsb': belgianGrid,
  'cz_sjtsk_120s.gsb': czechGrid,
  'gb_ostn15_stride4.gsb': britishGrid,
  'nl_rdtrans2018_120s.gsb': dutchGrid,
  'sk_sjtsk_120s.gsb': slovakGrid,
};

/** In a release build `downloadAsync` copies the embedded asset and needs no network. */
export async function loadGridAssetUri(fileName: string): Promise<string> {
  const asset = await Asset.fromModule(GRID_ASSETS[fileName]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
