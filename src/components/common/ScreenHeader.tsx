import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, touchTarget } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** "tab" has a large title, "stack" a back button, and "modal" a close button. */
  kind?: 'tab' | 'stack' | 'modal';
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  kind = 'stack',
  accessory,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  return (
    <Row
      gap="xs"
      isWrapping={isTab}
      style={[styles.header, isTab && styles.tabHeader, { paddingTop: insets.top + spacing.sm }]}
    >
      {kind === 'stack' && (
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      )}
      {kind === 'modal' && <IconButton icon="close" label="Close" onPress={navigation.goBack} />}
      {title !== '' && (
        <Column isFlexible={!isTab} style={styles.title}>
          <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        </Column>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  tabHeader: { paddingHorizontal: spacing.lg, justifyContent: 'space-between' },
  title: { minHeight: touchTarget.standard, justifyContent: 'center' },
});
