import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePhotoViewer } from '../../hooks/usePhotoViewer';
import { radius, spacing } from '../../styles/tokens';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface PhotoStripProps {
  photoUrls: string[];
  photoSize?: number;
}

/** A row of thumbnails that open the full-screen viewer. */
export function PhotoStrip({ photoUrls, photoSize = 112 }: PhotoStripProps): ReactElement | null {
  const openPhotoViewer = usePhotoViewer();
  if (photoUrls.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photoUrls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={`Open photo ${index + 1} of ${photoUrls.length}`}
          onPress={() => openPhotoViewer(photoUrls, index)}
        >
          <Photo url={url} style={[styles.photo, { width: photoSize, height: photoSize }]} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
  photo: { borderRadius: radius.input },
});
