import {
  OfflineManager,
  StaticMapImageManager,
  type OfflinePack,
} from '@maplibre/maplibre-react-native';
import { REGION_TILES } from '../../../styles/map/mapAssets';
import type { MapService } from '../../map';
import { NativeMapRenderer } from './NativeMapRenderer';

async function findPack(areaId: string): Promise<OfflinePack | undefined> {
  const packs = await OfflineManager.getPacks();
  return packs.find(pack => pack.metadata.areaId === areaId);
}

/** MapLibre retries failed downloads by itself, and no screen shows their progress. */
function ignorePackEvent(): void {}

export const nativeMapService: MapService = {
  assetUrl: 'asset://map',
  Renderer: NativeMapRenderer,

  createSnapshot({ center, ...options }) {
    // The "file" output leaves every image in the Documents directory on iOS.
    return StaticMapImageManager.createImage({
      ...options,
      center: [center.lng, center.lat],
      output: 'base64',
    });
  },

  async listOfflineAreaIds() {
    const packs = await OfflineManager.getPacks();
    return packs.map(pack => String(pack.metadata.areaId));
  },

  async saveOfflineArea({ id, bounds, styleUrl }) {
    const pack = await findPack(id);
    if (!pack) {
      const { minzoom: minZoom, maxzoom: maxZoom } = REGION_TILES;
      await OfflineManager.createPack(
        { mapStyle: styleUrl, bounds, minZoom, maxZoom, metadata: { areaId: id } },
        ignorePackEvent,
        ignorePackEvent,
      );
    } else if ((await pack.status()).state !== 'complete') {
      // Packs are inactive after a relaunch.
      await pack.resume();
    }
  },

  async removeOfflineArea(id) {
    const pack = await findPack(id);
    if (pack) {
      await OfflineManager.deletePack(pack.id);
    }
  },
};
