import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';

interface SettingsGroupProps {
  title?: string;
  /** Rows, which a divider separates. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  const panel = (
    <Panel isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
  return title ? <Section title={title}>{panel}</Section> : panel;
}

const useStyles = createStylesHook(colors => ({
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
