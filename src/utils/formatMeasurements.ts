export type Units = 'km' | 'mi';

export const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

const METRES_PER_FOOT = 0.3048;
const METRES_PER_YARD = 0.9144;
const BUGGY_SPEED_M_PER_S = 1.1;
const MIN_PACE_DISTANCE_M = 100;

/** "1.2", for layouts that show the unit separately. */
export function formatDistanceValue(distanceM: number, units: Units, decimalCount = 1): string {
  return (distanceM / METRES_PER_UNIT[units]).toFixed(decimalCount);
}

/** "1.2 km" */
export function formatDistanceWithUnit(distanceM: number, units: Units, decimalCount = 1): string {
  return `${formatDistanceValue(distanceM, units, decimalCount)} ${units}`;
}

/** "120 m" or "130 yd", in tens, and as formatDistanceWithUnit from 1,000 of them. */
export function formatShortDistance(distanceM: number, units: Units): string {
  const value = units === 'km' ? distanceM : distanceM / METRES_PER_YARD;
  const roundedValue = Math.max(10, Math.round(value / 10) * 10);
  return roundedValue < 1000
    ? `${roundedValue} ${units === 'km' ? 'm' : 'yd'}`
    : formatDistanceWithUnit(distanceM, units);
}

/** "28 m" or "92 ft" */
export function formatElevation(elevationM: number, units: Units): string {
  return units === 'km'
    ? `${Math.round(elevationM)} m`
    : `${Math.round(elevationM / METRES_PER_FOOT)} ft`;
}

/** "11:42" or "1:05:09" */
export function formatClockDuration(durationSeconds: number): string {
  const totalSeconds = Math.floor(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "19 min", "1 h" or "1 h 5 min" */
export function formatDuration(durationSeconds: number): string {
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Minutes per unit, as "15:36". Returns "–" below 100 m or without a moving time. */
export function formatPace(movingSeconds: number, distanceM: number, units: Units): string {
  if (distanceM < MIN_PACE_DISTANCE_M || movingSeconds <= 0) {
    return '–';
  }
  return formatClockDuration(Math.round(movingSeconds / (distanceM / METRES_PER_UNIT[units])));
}

/** Time at a buggy's pace, rounded to 5 minutes and never less than 5. */
export function formatEstimatedTime(distanceM: number): string {
  const stepSeconds = 5 * 60;
  const stepCount = Math.max(1, Math.round(distanceM / BUGGY_SPEED_M_PER_S / stepSeconds));
  return formatDuration(stepCount * stepSeconds);
}
