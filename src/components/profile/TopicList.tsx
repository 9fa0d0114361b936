import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

/** The short illustrated paragraphs of an information page. */
export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xl">
      {topics.map(({ icon, title, text }) => (
        <Row key={title} gap="md" style={styles.topic}>
          <View style={styles.iconFrame}>
            <Icon name={icon} size={22} color="accent" />
          </View>
          <Column isFlexible gap="xs">
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  topic: { alignItems: 'flex-start' },
  iconFrame: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.accentSurface },
}));
