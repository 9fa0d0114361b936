import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../context/UserScopeContext';
import { useTheme } from '../../styles/theme';
import { touchTarget } from '../../styles/tokens';
import { METRES_PER_UNIT } from '../../utils/formatMeasurements';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { convertToUnits, DISTANCE_SCALES, type DistanceRange } from './distanceRange';

interface DistanceRangeFieldProps {
  value: DistanceRange;
  onChange(range: DistanceRange): void;
}

/** Two sliders, since the library has one thumb. Moving one past the other pushes it along. */
export function DistanceRangeField({ value, onChange }: DistanceRangeFieldProps): ReactElement {
  const units = useUnits();
  const { max: scaleMax, step } = DISTANCE_SCALES[units];
  const min = convertToUnits(value.minDistanceM, units);
  const max = value.maxDistanceM === null ? scaleMax : convertToUnits(value.maxDistanceM, units);

  function setRange(nextMin: number, nextMax: number) {
    const convertToMetres = (distance: number) => Math.round(distance * METRES_PER_UNIT[units]);
    onChange({
      minDistanceM: convertToMetres(Math.max(0, nextMin)),
      maxDistanceM: nextMax >= scaleMax ? null : convertToMetres(nextMax),
    });
  }

  return (
    <Column>
      <DistanceSlider
        label="From"
        accessibleName="Shortest distance"
        value={min}
        valueText={`${min} ${units}`}
        onChange={nextMin => setRange(nextMin, Math.max(max, nextMin + step))}
      />
      <DistanceSlider
        label="To"
        accessibleName="Longest distance"
        value={max}
        valueText={`${max}${value.maxDistanceM === null ? '+' : ''} ${units}`}
        onChange={nextMax => setRange(Math.min(min, nextMax - step), Math.max(nextMax, step))}
      />
    </Column>
  );
}

interface DistanceSliderProps {
  label: string;
  accessibleName: string;
  value: number;
  valueText: string;
  onChange(value: number): void;
}

function DistanceSlider(props: DistanceSliderProps): ReactElement {
  const { colors } = useTheme();
  const { max, step } = DISTANCE_SCALES[useUnits()];
  return (
    <Row>
      <Text variant="small" color="textMuted" style={styles.label}>
        {props.label}
      </Text>
      <Slider
        accessibilityLabel={props.accessibleName}
        aria-valuetext={props.valueText}
        minimumValue={0}
        maximumValue={max}
        step={step}
        value={props.value}
        onValueChange={props.onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text variant="smallStrong" style={styles.value}>
        {props.valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 38 },
  slider: { flex: 1, height: touchTarget.standard },
  value: { minWidth: 62, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
