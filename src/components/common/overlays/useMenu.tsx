import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetHost } from '../../../context/SheetHostContext';
import { spacing } from '../../../styles/tokens';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Runs after the menu has closed, so it can open another sheet, a picker or a screen. */
  onPress(): void;
}

export function useMenu(): (items: MenuItem[], title?: string) => Promise<void> {
  const showSheet = useSheetHost();
  return useCallback(
    async (items, title) => {
      const choiceIndex = await showSheet({
        title,
        renderContent: selectChoice => (
          <View style={styles.rows}>
            {items.map((item, index) => (
              <ListRow
                key={item.label}
                {...item}
                accessory={null}
                onPress={() => selectChoice(index)}
              />
            ))}
          </View>
        ),
      });
      if (choiceIndex !== null) {
        items[choiceIndex]?.onPress();
      }
    },
    [showSheet],
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
