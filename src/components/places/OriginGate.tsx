import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geometry';
import { PlacePrompt } from './PlacePrompt';

interface OriginGateProps {
  /** Shown while the phone is being located. */
  skeleton: ReactElement;
  children(origin: Coordinate): ReactElement;
}

/** Renders its children once there is a search origin, and asks for a place if there is none. */
export function OriginGate({ skeleton, children }: OriginGateProps): ReactElement {
  const { status, origin } = useSearchOrigin();
  if (origin) {
    return children(origin);
  }
  return status === 'needsPlace' ? (
    <PlacePrompt />
  ) : (
    <View style={styles.skeleton}>{skeleton}</View>
  );
}

const styles = StyleSheet.create({ skeleton: { marginHorizontal: spacing.lg } });
