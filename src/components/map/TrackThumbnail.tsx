import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStableValue } from '../../hooks/useStableValue';
import type { MapPadding } from '../../services/map';
import { createStylesHook, useTheme } from '../../styles/theme';
import { decodeTrack, type EncodedTrack } from '../../utils/geometry';
import { addPadding } from './camera';
import { HiddenMapPlaceholder } from './HiddenMapPlaceholder';
import { MapCaption } from './MapCaption';
import { layOutThumbnail, type ThumbnailLayout, type ThumbnailSize } from './thumbnailLayout';
import { useBasemapSnapshot } from './useBasemapSnapshot';

/** Narrower thumbnails use thinner lines and carry no text. */
const COMPACT_WIDTH = 120;
const MARGIN_RATIO = 0.13;

interface TrackThumbnailProps {
  track: EncodedTrack;
  /** The edges that badges or buttons cover. */
  padding?: Partial<MapPadding>;
  /** Gives the thumbnail its size. Without it, the thumbnail fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** A track's outline, drawn at once, over a basemap snapshot when that is ready. */
export function TrackThumbnail({ track, padding, style }: TrackThumbnailProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<ThumbnailSize | null>(null);
  const { polyline, segmentStarts } = track;
  const input = useStableValue({ track: { polyline, segmentStarts }, padding, size });
  const layout = useMemo(() => {
    if (!input.size || input.size.width === 0 || input.size.height === 0) {
      return null;
    }
    const margin = Math.min(input.size.width, input.size.height) * MARGIN_RATIO;
    return layOutThumbnail(decodeTrack(input.track), input.size, addPadding(input.padding, margin));
  }, [input]);

  return (
    <View
      style={[styles.container, style ?? styles.fill]}
      onLayout={({ nativeEvent: { layout: frame } }) =>
        setSize({ width: Math.round(frame.width), height: Math.round(frame.height) })
      }
    >
      {polyline === '' && (
        <HiddenMapPlaceholder isCompact={size !== null && size.width < COMPACT_WIDTH} />
      )}
      {layout && <TrackOutline layout={layout} />}
    </View>
  );
}

function TrackOutline({ layout }: { layout: ThumbnailLayout }): ReactElement {
  const { colors } = useTheme();
  const uri = useBasemapSnapshot(layout);
  const { width, height, pathData, start } = layout;
  const isCompact = width < COMPACT_WIDTH;
  const lineWidth = isCompact ? 2.5 : 3.5;
  return (
    <View aria-hidden testID="track-outline" style={StyleSheet.absoluteFill}>
      {uri !== undefined && (
        <Image testID="basemap-snapshot" source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={pathData} stroke={colors.mapCasing} strokeWidth={lineWidth + 3} />
          <Path d={pathData} stroke={colors.accent} strokeWidth={lineWidth} />
        </G>
        <Circle
          cx={start.x}
          cy={start.y}
          r={lineWidth * 1.9}
          fill={colors.mapStart}
          stroke={colors.accent}
          strokeWidth={lineWidth * 0.7}
        />
      </Svg>
      {uri !== undefined && !isCompact && <MapCaption padding={addPadding()} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { overflow: 'hidden', backgroundColor: colors.mapLand },
  fill: { flex: 1 },
}));
