import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { WelcomeIllustration } from '../../components/auth/WelcomeIllustration';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useRuntime } from '../../context/RuntimeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ScreenProps } from '../../navigation/parameters';
import { spacing } from '../../styles/tokens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const bottomInset = useBottomInset();
  const isSessionExpired = useStore(useRuntime().session.store, state => state.isExpired);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <WelcomeIllustration />
      <Column gap="xl" style={[styles.body, { paddingBottom: bottomInset + spacing.md }]}>
        <Column gap="xs">
          <Text variant="display" color="accent" role="heading" isCentered>
            Pramble
          </Text>
          <Text color="textMuted" isCentered style={styles.tagline}>
            Walks that work with a pushchair, shared by parents near you.
          </Text>
        </Column>
        <Column gap="md">
          {isSessionExpired && (
            <Banner message="You’ve been signed out. Sign in again to pick up where you left off." />
          )}
          <Button label="Create a free account" onPress={() => navigation.navigate('SignUp')} />
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label="Email me a code instead"
            variant="link"
            onPress={() => navigation.navigate('RequestCode', {})}
          />
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  tagline: { maxWidth: 280, alignSelf: 'center' },
});
