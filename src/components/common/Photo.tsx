import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { usePhotoUri, type PhotoSize } from '../../hooks/usePhotoUri';
import { createStylesHook } from '../../styles/theme';
import { Icon } from './Icon';

interface PhotoProps {
  /** A root-relative URL from the API, or the URI of a local file. */
  url: string;
  size?: PhotoSize;
  /** Omit it for a photo that is decorative, or inside a labelled control. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Shown when the photo cannot be loaded. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  url,
  size = 'thumbnail',
  label,
  resizeMode = 'cover',
  fallback = <Icon name="image-off-outline" size={24} color="textMuted" />,
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(url, size);
  // Lists recycle this component for other photos, and a restored connection merits another attempt.
  const attemptKey = `${useConnectionStatus()} ${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  return (
    <View aria-hidden={label === undefined} style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        fallback
      ) : (
        <Image
          // iOS keeps showing the previous source until the next one has loaded.
          key={uri}
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode={resizeMode}
          onLoad={() => setFailedAttemptKey(null)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
}));
