import type { Schemas } from '../../api/types';
import type { ChoiceOption } from '../common/ChipGroup';

export const BUGGY_ATTRIBUTE = { label: 'Buggy-friendly', icon: 'baby-carriage' } as const;
export const STEP_FREE_ATTRIBUTE = { label: 'Step-free', icon: 'slope-uphill' } as const;

export const DIFFICULTY_OPTIONS: ChoiceOption<Schemas['Difficulty']>[] = [
  { value: 'easy', label: 'Easy' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'hard', label: 'Hard' },
];

export const SURFACE_OPTIONS: ChoiceOption<Schemas['Surface']>[] = [
  { value: 'paved', label: 'Paved' },
  { value: 'gravel', label: 'Gravel' },
  { value: 'grass', label: 'Grass' },
  { value: 'mixed', label: 'Mixed' },
];

export const FACILITY_OPTIONS: Required<ChoiceOption<Schemas['Facility']>>[] = [
  { value: 'playground', label: 'Playground', icon: 'slide' },
  { value: 'toilets', label: 'Toilets', icon: 'human-male-female' },
  { value: 'cafe', label: 'Café', icon: 'coffee' },
];

export const REVIEW_TAG_OPTIONS: Required<ChoiceOption<Schemas['ReviewTag']>>[] = [
  { value: 'buggy-friendly', ...BUGGY_ATTRIBUTE },
  { value: 'step-free', ...STEP_FREE_ATTRIBUTE },
  { value: 'playground nearby', label: 'Playground nearby', icon: 'slide' },
  { value: 'benches', label: 'Benches', icon: 'bench-back' },
  { value: 'toilets', label: 'Toilets', icon: 'human-male-female' },
  { value: 'café', label: 'Café', icon: 'coffee' },
  { value: 'muddy when wet', label: 'Muddy when wet', icon: 'weather-pouring' },
  { value: 'dog-friendly', label: 'Dog-friendly', icon: 'dog-side' },
];

/** The options with these values, in the options' order. */
export function selectOptions<Option extends { value: string }>(
  options: Option[],
  values: readonly (Option['value'] | null)[],
): Option[] {
  return options.filter(option => values.includes(option.value));
}

/** For example ["Easy", "Paved"]. */
export function listTerrainLabels(route: {
  difficulty: Schemas['Difficulty'] | null;
  surface: Schemas['Surface'] | null;
}): string[] {
  return [
    ...selectOptions(DIFFICULTY_OPTIONS, [route.difficulty]),
    ...selectOptions(SURFACE_OPTIONS, [route.surface]),
  ].map(option => option.label);
}
