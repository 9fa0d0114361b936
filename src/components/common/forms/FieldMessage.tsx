import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Text } from '../Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** A field's error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text variant="small" color="danger" role="alert">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
