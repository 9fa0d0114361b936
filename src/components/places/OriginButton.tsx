import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaceNameQuery } from '../../api/places';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { spacing, touchTarget } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Names the search origin and opens the screen that changes it. Hidden while there is none. */
export function OriginButton(): ReactElement | null {
  const navigation = useNavigation();
  const { origin, chosenPlace } = useSearchOrigin();
  const deviceAreaName = usePlaceNameQuery(chosenPlace ? null : origin).data?.areaName;
  if (!origin) {
    return null;
  }
  const name = chosenPlace?.label.split(',')[0] ?? deviceAreaName ?? 'Near you';
  return (
    <Touchable
      aria-label={`Change location: ${name}`}
      onPress={() => navigation.navigate('ChooseOrigin')}
      style={styles.button}
    >
      <Icon name={chosenPlace ? 'map-marker' : 'near-me'} size={18} color="accent" />
      <Text variant="bodyStrong" color="accent" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-down" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTarget.standard,
    maxWidth: '52%',
  },
  name: { flexShrink: 1 },
});
