import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useUnits } from '../../context/UserScopeContext';
import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, touchTarget } from '../../styles/tokens';
import { METRES_PER_UNIT } from '../../utils/formatMeasurements';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { convertToUnits, DISTANCE_SCALES, type DistanceRange } from './distanceRange';

/** At a font scale of 1. Equal widths keep the two sliders aligned. */
const LABEL_WIDTH = 38;
const VALUE_WIDTH = 62;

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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { max, step } = DISTANCE_SCALES[useUnits()];
  return (
    <Row>
      <Text variant="small" color="textMuted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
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
      <Text variant="smallStrong" style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}>
        {props.valueText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: touchTarget.standard },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
