import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useUnits, useUserScope } from '../../context/UserScopeContext';
import { countActiveFilters, hasDistanceFilter } from '../../runtime/routeFilters';
import { spacing } from '../../styles/tokens';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../common/Chip';
import {
  BUGGY_ATTRIBUTE,
  DIFFICULTY_OPTIONS,
  FACILITY_OPTIONS,
  selectOptions,
  STEP_FREE_ATTRIBUTE,
  SURFACE_OPTIONS,
} from '../routes/routeOptions';
import { formatDistanceRange } from './distanceRange';
import { FilterSheet } from './FilterSheet';

function joinLabels(options: { label: string }[]): string {
  return options.map(option => option.label).join(', ');
}

/** Toggles for the yes-or-no filters; the other chips show their value and open the sheet. */
export function FilterChips(): ReactElement {
  const { routeFilterStore } = useUserScope();
  const filters = useStore(routeFilterStore);
  const units = useUnits();
  const [isSheetMounted, setIsSheetMounted] = useState(false);
  const activeCount = countActiveFilters(filters);
  const { facilities } = filters;

  const openSheet = () => setIsSheetMounted(true);

  const sheetChips = [
    [
      'Distance',
      'map-marker-distance',
      hasDistanceFilter(filters) ? formatDistanceRange(filters, units) : '',
    ],
    [
      'Difficulty',
      'signal-cellular-2',
      joinLabels(selectOptions(DIFFICULTY_OPTIONS, filters.difficulty)),
    ],
    ['Surface', 'road-variant', joinLabels(selectOptions(SURFACE_OPTIONS, filters.surface))],
  ] as const;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        <Chip
          role="button"
          icon="tune-variant"
          label={activeCount > 0 ? String(activeCount) : ''}
          accessibleName={activeCount > 0 ? `Filters, ${activeCount} on` : 'Filters'}
          isSelected={activeCount > 0}
          onPress={openSheet}
        />
        <Chip
          {...BUGGY_ATTRIBUTE}
          isSelected={filters.buggy}
          onPress={() => routeFilterStore.setState({ buggy: !filters.buggy })}
        />
        <Chip
          {...STEP_FREE_ATTRIBUTE}
          isSelected={filters.stepFree}
          onPress={() => routeFilterStore.setState({ stepFree: !filters.stepFree })}
        />
        {FACILITY_OPTIONS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={facilities.includes(value)}
            onPress={() => routeFilterStore.setState({ facilities: toggleItem(facilities, value) })}
          />
        ))}
        {sheetChips.map(([name, icon, value]) => (
          <Chip
            key={name}
            role="button"
            icon={icon}
            label={value || name}
            accessibleName={value ? `${name}: ${value}` : name}
            isSelected={value !== ''}
            onPress={openSheet}
          />
        ))}
      </ScrollView>
      {isSheetMounted && (
        <FilterSheet
          filters={filters}
          onApply={routeFilterStore.setState}
          onClose={() => setIsSheetMounted(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
