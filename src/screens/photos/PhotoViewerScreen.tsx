import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ZoomablePhoto } from '../../components/common/ZoomablePhoto';
import type { ScreenProps } from '../../navigation/parameters';
import { palettes } from '../../styles/palettes';
import { ColorSchemeContext } from '../../styles/theme';
import { spacing } from '../../styles/tokens';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoUrls, initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = photoUrls.length - 1;
  const url = photoUrls[index];
  const moveBy = (offset: number) => setIndex(Math.min(lastIndex, Math.max(0, index + offset)));

  return (
    <ColorSchemeContext.Provider value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.controls}>
          <IconButton icon="close" label="Close" variant="floating" onPress={navigation.goBack} />
        </Row>
        {url !== undefined && (
          <ZoomablePhoto key={url} url={url} label={`Photo ${index + 1}`} onSwipe={moveBy} />
        )}
        {lastIndex > 0 && (
          <Row style={styles.controls}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text variant="smallStrong" aria-live="polite">
              {index + 1} of {photoUrls.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              isDisabled={index === lastIndex}
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </View>
    </ColorSchemeContext.Provider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  controls: { justifyContent: 'space-between', padding: spacing.md },
});
