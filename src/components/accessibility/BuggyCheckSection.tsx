import { format, parseISO } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../api/types';
import { useCurrentUser, useUnits } from '../../context/UserScopeContext';
import type { ColorName } from '../../styles/palettes';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ConflictBanner } from './ConflictBanner';
import { describeFinding, describeMissingReport, listUncheckedNotes } from './describeReport';
import { FacilityList } from './FacilityList';
import { ObstacleList } from './ObstacleList';
import { SurfaceBar } from './SurfaceBar';

interface FindingProps {
  icon: IconName;
  color: ColorName;
  title: string;
  notes: string[];
}

function Finding({ icon, color, title, notes }: FindingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.finding}>
      <Icon name={icon} size={22} color={color} />
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="small" color="textMuted">
            {note}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

function Subsection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.subsection}>
      <Text variant="captionStrong" color="textMuted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** What the map says about a route, worded as evidence and never as a guarantee. */
export function BuggyCheckSection({ route }: { route: Schemas['Route'] }): ReactElement {
  const units = useUnits();
  const isOwner = useCurrentUser().id === route.owner?.id;
  const report = route.accessibility;

  if (!report) {
    return (
      <Section title="Buggy check">
        <Panel>
          <Finding
            icon="map-marker-question-outline"
            color="text"
            title="Not checked"
            notes={[describeMissingReport(route, units)]}
          />
        </Panel>
      </Section>
    );
  }

  const hasObstacles = report.obstacles.length > 0;
  return (
    <Section title="Buggy check">
      {isOwner && <ConflictBanner claims={route} mappedObstacles={route.mappedObstacles} />}
      <Panel>
        <Finding
          icon={hasObstacles ? 'alert' : 'map-search-outline'}
          color={hasObstacles ? 'warning' : 'accent'}
          title={describeFinding(route, report, units)}
          notes={listUncheckedNotes(route, report, units)}
        />
        {hasObstacles && (
          <Subsection title="Obstacles">
            <ObstacleList obstacles={report.obstacles} />
          </Subsection>
        )}
        {report.surfaces.length > 0 && (
          <Subsection title="Surface">
            <SurfaceBar surfaces={report.surfaces} />
          </Subsection>
        )}
        <Subsection title="Along the way">
          <FacilityList facilities={report.facilities} />
        </Subsection>
      </Panel>
      <Text variant="caption" color="textMuted">
        We look for steps, stiles, kissing gates and fords in OpenStreetMap data from{' '}
        {format(parseISO(report.mapDate), 'd MMMM yyyy')}. The map may not show everything.
      </Text>
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  finding: { alignItems: 'flex-start' },
  subsection: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
