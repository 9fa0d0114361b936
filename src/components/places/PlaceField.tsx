import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { LabelledCoordinate } from '../../runtime/searchOrigin';
import type { MapIconName } from '../../styles/map/mapAssets';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { FieldMessage } from '../common/forms/FieldMessage';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PointMap } from '../map/PointMap';
import { PlacePicker } from './PlacePicker';

const EMPTY_TEXT = 'Search or choose on the map';

interface PlaceFieldProps {
  label: string;
  value: LabelledCoordinate | null;
  onChange(place: LabelledCoordinate): void;
  icon?: MapIconName;
  hint?: string;
  errorMessage?: string;
}

/** A form field for one point, chosen by address search or with a pin. */
export function PlaceField(props: PlaceFieldProps): ReactElement {
  const { label, value, onChange, icon, hint, errorMessage } = props;
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const borderColor = errorMessage ? colors.danger : colors.controlBorder;

  return (
    <Column gap="xs">
      <Text variant="smallStrong">{label}</Text>
      <Touchable
        aria-label={`${label}: ${value?.label ?? EMPTY_TEXT}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, { borderColor, backgroundColor: colors.surface }]}
      >
        {value && (
          <View aria-hidden style={styles.preview}>
            <PointMap point={value} icon={icon} />
          </View>
        )}
        <Row style={styles.row}>
          <Icon name="map-marker-outline" color="accent" />
          <Column isFlexible>
            <Text color={value ? 'text' : 'textMuted'}>{value?.label ?? EMPTY_TEXT}</Text>
          </Column>
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Row>
      </Touchable>
      <FieldMessage error={errorMessage} hint={hint} />
      <Modal
        visible={isPickerOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closePicker}
      >
        <PlacePicker
          title={label}
          icon={icon}
          initialValue={value}
          onClose={closePicker}
          onConfirm={place => {
            closePicker();
            onChange(place);
          }}
        />
      </Modal>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.input, overflow: 'hidden' },
  preview: { height: 130, pointerEvents: 'none' },
  row: { minHeight: 50, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
