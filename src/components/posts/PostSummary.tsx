import type { ReactElement } from 'react';
import { useUnits } from '../../context/UserScopeContext';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatEstimatedTime,
  formatPace,
  type Units,
} from '../../utils/formatMeasurements';
import type { PostAttachment } from '../../utils/postAttachment';
import { Column } from '../common/Stack';
import { StatisticsRow } from '../common/StatisticsRow';
import { Text } from '../common/Text';

interface PostSummaryProps {
  attachment: PostAttachment | null;
  caption: string;
  /** Shortens a long caption, for lists. */
  isCollapsed?: boolean;
}

const COLLAPSED_LINE_COUNT = 5;

function listStatistics(attachment: PostAttachment, units: Units) {
  const { distanceM } = attachment;
  const distance = { label: 'Distance', value: formatDistanceWithUnit(distanceM, units) };
  if (attachment.kind === 'route') {
    return [distance, { label: 'At buggy pace', value: formatEstimatedTime(distanceM) }];
  }
  const { movingSeconds } = attachment;
  return [
    distance,
    { label: 'Duration', value: movingSeconds > 0 ? formatDuration(movingSeconds) : '–' },
    { label: `min/${units}`, value: formatPace(movingSeconds, distanceM, units) },
  ];
}

export function PostSummary({ attachment, caption, isCollapsed }: PostSummaryProps): ReactElement {
  const units = useUnits();
  return (
    <Column gap="sm">
      {attachment && (
        <>
          <Text variant="subheading">{attachment.title}</Text>
          <StatisticsRow statistics={listStatistics(attachment, units)} />
        </>
      )}
      {caption !== '' && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{caption}</Text>
      )}
    </Column>
  );
}
