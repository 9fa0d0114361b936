import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NO_ROUTE_FILTERS, type RouteFilters } from '../../runtime/routeFilters';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { MultipleChoiceChips } from '../common/ChipGroup';
import { Sheet } from '../common/overlays/Sheet';
import { Column, Row } from '../common/Stack';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import {
  BUGGY_ATTRIBUTE,
  DIFFICULTY_OPTIONS,
  FACILITY_OPTIONS,
  STEP_FREE_ATTRIBUTE,
  SURFACE_OPTIONS,
} from '../routes/routeOptions';
import { DistanceRangeField } from './DistanceRangeField';

interface FilterSheetProps {
  filters: RouteFilters;
  onApply(filters: RouteFilters): void;
  onClose(): void;
}

/** Opens when it mounts. Changes, including Reset, take effect on Apply. */
export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: Partial<RouteFilters>) =>
    setDraft(current => ({ ...current, ...changes }));

  function applyDraft() {
    onApply(draft);
    setIsOpen(false);
  }

  const footer = (
    <Row style={styles.footer}>
      <Button
        label="Reset"
        variant="secondary"
        onPress={() => setDraft(NO_ROUTE_FILTERS)}
        style={styles.reset}
      />
      <Button label="Apply" onPress={applyDraft} style={styles.apply} />
    </Row>
  );

  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose} footer={footer}>
      <Column>
        <SwitchRow
          {...BUGGY_ATTRIBUTE}
          value={draft.buggy}
          onChange={buggy => updateDraft({ buggy })}
        />
        <SwitchRow
          {...STEP_FREE_ATTRIBUTE}
          value={draft.stepFree}
          onChange={stepFree => updateDraft({ stepFree })}
        />
      </Column>
      <FilterGroup title="Distance">
        <DistanceRangeField value={draft} onChange={updateDraft} />
      </FilterGroup>
      <FilterGroup title="Difficulty">
        <MultipleChoiceChips
          label="Difficulty"
          options={DIFFICULTY_OPTIONS}
          value={draft.difficulty}
          onChange={difficulty => updateDraft({ difficulty })}
        />
      </FilterGroup>
      <FilterGroup title="Surface">
        <MultipleChoiceChips
          label="Surface"
          options={SURFACE_OPTIONS}
          value={draft.surface}
          onChange={surface => updateDraft({ surface })}
        />
      </FilterGroup>
      <FilterGroup title="On the way">
        <MultipleChoiceChips
          label="On the way"
          options={FACILITY_OPTIONS}
          value={draft.facilities}
          onChange={facilities => updateDraft({ facilities })}
        />
      </FilterGroup>
    </Sheet>
  );
}

function FilterGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
  reset: { flex: 2 },
  apply: { flex: 3 },
});
