import Slider from '@react-native-community/slider';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CroppedWalk } from '../../hooks/walks/useCroppedWalk';
import { useTheme } from '../../styles/theme';
import { touchTarget } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

/** A finger cannot place a handle precisely, so buttons move it by this share of the walk. */
const BUTTON_STEP_RATIO = 0.005;

interface CropHandleProps {
  name: 'start' | 'end';
  points: CroppedWalk['points'];
  index: number;
  minIndex: number;
  maxIndex: number;
  onChange(index: number): void;
}

function CropHandle({ name, points, index, minIndex, maxIndex, onChange }: CropHandleProps) {
  const { colors } = useTheme();
  const isStart = name === 'start';
  const time = format(points[index]?.timestampMs ?? 0, 'HH:mm');
  const stepCount = Math.ceil(points.length * BUTTON_STEP_RATIO);
  const moveTo = (target: number) => onChange(Math.min(maxIndex, Math.max(minIndex, target)));
  return (
    <Column>
      <Text variant="smallStrong">
        {isStart ? 'Start' : 'End'} at {time}
      </Text>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={`Move the ${name} earlier`}
          isDisabled={index <= minIndex}
          onPress={() => moveTo(index - stepCount)}
        />
        <Slider
          accessibilityLabel={`Walk ${name}`}
          aria-valuetext={time}
          minimumValue={0}
          maximumValue={points.length - 1}
          lowerLimit={minIndex}
          upperLimit={maxIndex}
          step={1}
          tapToSeek
          value={index}
          onValueChange={moveTo}
          minimumTrackTintColor={isStart ? colors.controlBorder : colors.accent}
          maximumTrackTintColor={isStart ? colors.accent : colors.controlBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={`Move the ${name} later`}
          isDisabled={index >= maxIndex}
          onPress={() => moveTo(index + stepCount)}
        />
      </Row>
    </Column>
  );
}

export function CropControls({ points, range, setRange }: CroppedWalk): ReactElement {
  return (
    <Column gap="xs">
      <CropHandle
        name="start"
        points={points}
        index={range.startIndex}
        minIndex={0}
        maxIndex={range.endIndex - 1}
        onChange={startIndex => setRange({ ...range, startIndex })}
      />
      <CropHandle
        name="end"
        points={points}
        index={range.endIndex}
        minIndex={range.startIndex + 1}
        maxIndex={points.length - 1}
        onChange={endIndex => setRange({ ...range, endIndex })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: touchTarget.standard } });
