import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../services/map';
import { createStylesHook } from '../../styles/theme';
import { radius, spacing, touchTarget } from '../../styles/tokens';
import { FadeIn } from '../common/FadeIn';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const MAP_HEIGHT_RATIO = 0.42;

interface MapDetailLayoutProps {
  title: string;
  renderMap(padding: Partial<MapPadding>): ReactElement;
  /** The header's buttons, in the variant that suits what is behind them. */
  renderActions(variant: 'plain' | 'floating'): ReactNode;
  onOpenMap(): void;
  children: ReactNode;
}

/** A map with content sliding over it, under buttons that become a header once the map is gone. */
export function MapDetailLayout({
  title,
  renderMap,
  renderActions,
  onOpenMap,
  children,
}: MapDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO) + radius.sheet;
  const headerHeight = insets.top + touchTarget.standard + spacing.sm * 2;
  const [isMapCovered, setIsMapCovered] = useState(false);
  const buttonVariant = isMapCovered ? 'plain' : 'floating';

  return (
    <>
      <Row style={[styles.header, isMapCovered && styles.solidHeader, { height: headerHeight }]}>
        <IconButton
          variant={buttonVariant}
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
        />
        <Column isFlexible style={styles.title}>
          {isMapCovered && (
            <FadeIn>
              <Text variant="subheading" numberOfLines={1}>
                {title}
              </Text>
            </FadeIn>
          )}
        </Column>
        {renderActions(buttonVariant)}
      </Row>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapCovered(nativeEvent.contentOffset.y > mapHeight - radius.sheet - headerHeight)
        }
      >
        <View style={{ height: mapHeight }}>
          {renderMap({ top: headerHeight - spacing.lg, bottom: radius.sheet })}
          {/* A larger target for the button, which is the one that screen readers get. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onOpenMap}
            style={StyleSheet.absoluteFill}
          />
          <IconButton
            variant="floating"
            icon="arrow-expand"
            label="Open full-screen map"
            onPress={onOpenMap}
            style={styles.expandButton}
          />
        </View>
        <Column gap="xl" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidHeader: {
    backgroundColor: colors.background,
    boxShadow: `0 1px 0 ${colors.border}`,
    pointerEvents: 'auto',
  },
  title: { height: touchTarget.standard, justifyContent: 'center', pointerEvents: 'none' },
  expandButton: { position: 'absolute', right: spacing.md, bottom: radius.sheet + spacing.md },
  content: {
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
