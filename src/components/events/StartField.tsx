import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { getInputStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { applyPickedValue, formatClockTime } from '../../utils/eventSchedule';
import { FieldMessage } from '../common/forms/FieldMessage';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { EventFormValues } from './eventForm';

type PickerMode = 'date' | 'time';

const PARTS = [
  {
    mode: 'date',
    icon: 'calendar-outline',
    formatValue: (time: string) => format(time, 'EEE d MMM yyyy'),
  },
  { mode: 'time', icon: 'clock-outline', formatValue: formatClockTime },
] as const;

export function StartField({ control }: { control: Control<EventFormValues> }): ReactElement {
  const styles = useStyles();
  const { clock, DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Column gap="xs">
      <Text variant="smallStrong">Starts</Text>
      <Row isWrapping>
        {PARTS.map(({ mode, icon, formatValue }) => (
          <Touchable
            key={mode}
            aria-label={`Start ${mode}: ${formatValue(field.value)}`}
            aria-expanded={mode === openMode}
            onPress={() => togglePicker(mode)}
            style={[
              styles.box,
              mode === openMode && styles.openBox,
              fieldState.error && styles.invalidBox,
            ]}
          >
            <Icon name={icon} color="accent" />
            <Text>{formatValue(field.value)}</Text>
          </Touchable>
        ))}
      </Row>
      <FieldMessage error={fieldState.error?.message} hint="In your phone’s time zone." />
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={new Date(field.value)}
          minimumDate={openMode === 'date' ? new Date(clock.getTimeMs()) : undefined}
          onChange={picked => field.onChange(applyPickedValue(field.value, openMode, picked))}
          onDismiss={() => setOpenMode(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    ...getInputStyle(colors),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
  },
  openBox: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  invalidBox: { borderColor: colors.danger },
}));
