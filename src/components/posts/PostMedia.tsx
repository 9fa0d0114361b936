import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import { spacing } from '../../styles/tokens';
import type { EncodedTrack } from '../../utils/geometry';
import { Badge } from '../common/Badge';
import { Photo } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { TrackThumbnail } from '../map/TrackThumbnail';

interface PostMediaProps {
  photoUrls: string[];
  track: EncodedTrack | null;
}

/** The first photo, with the map or the next two photos beside it. */
export function PostMedia({ photoUrls, track }: PostMediaProps): ReactElement | null {
  const openPhotoViewer = usePhotoViewer();
  if (photoUrls.length === 0) {
    return track && <TrackThumbnail track={track} style={styles.wideMap} />;
  }

  const [firstUrl, ...otherUrls] = photoUrls as [string, ...string[]];
  const sideUrls = track ? [] : otherUrls.slice(0, 2);
  const overflowCount = otherUrls.length - sideUrls.length;

  function renderPhoto(url: string, index: number) {
    const isLastShown = index === sideUrls.length;
    return (
      <Touchable
        key={index}
        aria-label={`Open photo ${index + 1} of ${photoUrls.length}`}
        onPress={() => openPhotoViewer(photoUrls, index)}
        style={index === 0 ? styles.mainTile : styles.sideTile}
      >
        <Photo url={url} style={StyleSheet.absoluteFill} />
        {isLastShown && overflowCount > 0 && (
          <View aria-hidden style={styles.overflowBadge}>
            <Badge icon="image-multiple-outline" label={`+${overflowCount}`} tone="solid" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.mosaic}>
      {renderPhoto(firstUrl, 0)}
      {track && (
        <View style={styles.sideTile}>
          <TrackThumbnail track={track} />
        </View>
      )}
      {sideUrls.length > 0 && (
        <View style={styles.sideTile}>
          {sideUrls.map((url, index) => renderPhoto(url, index + 1))}
        </View>
      )}
    </View>
  );
}

const TILE_GAP = 2;

const styles = StyleSheet.create({
  wideMap: { aspectRatio: 2.2 },
  mosaic: { flexDirection: 'row', gap: TILE_GAP, aspectRatio: 1.8 },
  mainTile: { flex: 7 },
  sideTile: { flex: 4, gap: TILE_GAP },
  overflowBadge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
