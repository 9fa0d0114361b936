import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { getInputStyle } from '../../styles/surfaces';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatEndTime } from '../../utils/eventSchedule';
import { formatDuration } from '../../utils/formatMeasurements';
import { FieldMessage } from '../common/forms/FieldMessage';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import type { EventFormValues } from './eventForm';

const { min, max } = limits.eventDurationMin;
const DURATIONS_MIN = [min, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300, 360, 480, 600, max];

export function DurationField({ control }: { control: Control<EventFormValues> }): ReactElement {
  const styles = useStyles();
  const startsAt = useWatch({ control, name: 'startsAt' });
  const { value: durationMin, onChange } = useController({ control, name: 'durationMin' }).field;
  const shorterMin = DURATIONS_MIN.filter(option => option < durationMin).pop();
  const longerMin = DURATIONS_MIN.find(option => option > durationMin);
  return (
    <Column gap="xs">
      <Text variant="smallStrong">Duration</Text>
      <Row style={styles.box}>
        <IconButton
          icon="minus"
          label="Shorter"
          color="accent"
          isDisabled={!shorterMin}
          onPress={() => onChange(shorterMin)}
        />
        <Column isFlexible>
          <Text variant="bodyStrong" isCentered aria-live="polite">
            {formatDuration(durationMin * 60)}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          label="Longer"
          color="accent"
          isDisabled={!longerMin}
          onPress={() => onChange(longerMin)}
        />
      </Row>
      <FieldMessage hint={`Ends at ${formatEndTime({ startsAt, durationMin })}.`} />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    ...getInputStyle(colors),
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
}));
