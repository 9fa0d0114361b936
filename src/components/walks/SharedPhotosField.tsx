import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDraftPhotoUrls } from '../../hooks/useDraftPhotoUrls';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { getFloatingStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { FieldMessage } from '../common/forms/FieldMessage';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PHOTO_TILE_SIZE } from '../uploads/PhotoField';
import type { RouteFormValues } from './walkForms';

/** Chooses which of a walk's photos others see. None is chosen by default. */
export function SharedPhotosField({ photos }: { photos: DraftPhoto[] }): ReactElement | null {
  const styles = useStyles();
  const photoUrls = useDraftPhotoUrls(photos);
  const { field } = useController<RouteFormValues, 'sharedPhotoIds'>({ name: 'sharedPhotoIds' });
  if (photos.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Text variant="smallStrong">Photos to share</Text>
      <Row isWrapping>
        {photos.map(({ id }, index) => {
          const isShared = field.value.includes(id);
          const otherIds = field.value.filter(sharedId => sharedId !== id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={`Share photo ${index + 1}`}
              aria-checked={isShared}
              onPress={() => field.onChange(isShared ? otherIds : [...otherIds, id])}
            >
              <Photo
                url={photoUrls[index] ?? ''}
                style={[styles.photo, isShared && styles.sharedPhoto]}
              />
              <View style={styles.mark}>
                <Icon
                  name={isShared ? 'check-circle' : 'circle-outline'}
                  size={24}
                  color={isShared ? 'accent' : 'textMuted'}
                />
              </View>
            </Touchable>
          );
        })}
      </Row>
      <FieldMessage hint="Anyone on Pramble can see the photos you tick. The rest stay private." />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.input },
  sharedPhoto: { borderWidth: 3, borderColor: colors.accent },
  mark: {
    ...getFloatingStyle(colors),
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.pill,
  },
}));
