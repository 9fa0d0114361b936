import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radius, touchTarget } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { useMenu } from '../common/overlays/useMenu';
import { Photo } from '../common/Photo';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { type PhotoSource, usePhotoImport } from './usePhotoImport';

export const PHOTO_TILE_SIZE = 88;

interface PhotoFieldProps {
  /** Pass it to `uploadQueue.enqueue` as `photos`. */
  value: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
  maxCount: number;
}

export function PhotoField({ value, onChange, maxCount }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const showMenu = useMenu();
  const photoUrls = useDraftPhotoUrls(value);
  const { importPhotos, isImporting, failure } = usePhotoImport();
  const remainingCount = maxCount - value.length;

  async function addPhotos(source: PhotoSource) {
    const addedPhotos = await importPhotos(source, remainingCount);
    if (addedPhotos.length > 0) {
      onChange([...value, ...addedPhotos]);
    }
  }

  const chooseSource = () =>
    showMenu([
      {
        label: 'Choose from library',
        icon: 'image-multiple-outline',
        onPress: () => addPhotos('library'),
      },
      { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhotos('camera') },
    ]);

  return (
    <Column gap="sm">
      <Row>
        <Column isFlexible>
          <Text variant="smallStrong">Photos</Text>
        </Column>
        <Text variant="caption" color="textMuted">
          {value.length}/{maxCount}
        </Text>
      </Row>
      <Row isWrapping>
        {photoUrls.map((url, index) => (
          <View key={url}>
            <Photo url={url} label={`Photo ${index + 1}`} style={styles.tile} />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              disabled={isImporting}
              onPress={() => onChange(value.filter((_, otherIndex) => otherIndex !== index))}
              style={styles.removeTarget}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label="Add photos"
            aria-busy={isImporting}
            disabled={isImporting}
            onPress={chooseSource}
            style={[styles.tile, styles.addTile]}
          >
            {isImporting ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="camera-plus-outline" size={26} color="accent" />
            )}
            <Text variant="captionStrong" color="accent">
              Add
            </Text>
          </Touchable>
        )}
      </Row>
      {failure && remainingCount > 0 && (
        <Banner
          message={failure.message}
          action={{ label: 'Retry', onPress: () => addPhotos(failure.source) }}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.input },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touchTarget.standard,
    height: touchTarget.standard,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { ...getFloatingStyle(colors), padding: 4, borderRadius: radius.pill },
}));
