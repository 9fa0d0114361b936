import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface MessageViewProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The empty, error and removed states: an illustration, one sentence and what to do next. */
export function MessageView({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: MessageViewProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="sm" style={styles.text}>
        {title ? (
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
        ) : null}
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="xs">
        {action && <Button {...action} style={styles.action} />}
        {secondaryAction && <Button {...secondaryAction} variant="link" />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: spacing.xxl },
});
