import { useMemo, useState, type ReactElement } from 'react';
import type { RouteSummary } from '../../api/routes';
import { useRouteSearch } from '../../api/routeSearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import { useStableValue } from '../../hooks/useStableValue';
import { NO_ROUTE_FILTERS } from '../../runtime/routeFilters';
import type { Coordinate } from '../../utils/geometry';
import { Button } from '../common/Button';
import { FieldMessage } from '../common/forms/FieldMessage';
import { Sheet } from '../common/overlays/Sheet';
import { RetryBanner } from '../common/RetryBanner';
import { SearchField } from '../common/SearchField';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ROUTE_TILE_HEIGHT, RouteTile } from './RouteTile';

const MAX_CHOICE_COUNT = 12;

interface RouteFieldProps {
  label?: string;
  value: RouteSummary | null;
  onChange(route: RouteSummary | null): void;
  /** Where to look for routes. Defaults to the search origin. */
  origin?: Coordinate | null;
  errorMessage?: string;
}

/** An optional form field whose value is chosen from nearby routes. */
export function RouteField(props: RouteFieldProps): ReactElement {
  const { label = 'Route (optional)', value, onChange } = props;
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'closing'>('closed');
  const knownOrigin = useKnownOrigin();
  const origin = useStableValue(props.origin ?? knownOrigin);
  const openSheet = () => setSheetState('open');

  function selectRoute(route: RouteSummary) {
    onChange(route);
    setSheetState('closing');
  }

  return (
    <Column gap="xs">
      <Text variant="smallStrong">{label}</Text>
      {value ? (
        <>
          <RouteTile route={value} onPress={openSheet} />
          <Row isWrapping>
            <Button label="Change route" variant="link" onPress={openSheet} />
            <Button label="Remove route" variant="dangerLink" onPress={() => onChange(null)} />
          </Row>
        </>
      ) : (
        <Button
          label="Choose a route"
          icon="map-marker-path"
          variant="secondary"
          onPress={openSheet}
        />
      )}
      <FieldMessage error={props.errorMessage} />
      <Sheet
        title="Choose a route"
        isOpen={sheetState === 'open'}
        onClose={() => setSheetState('closed')}
      >
        {sheetState !== 'closed' && <RouteChoices origin={origin} onSelect={selectRoute} />}
      </Sheet>
    </Column>
  );
}

interface RouteChoicesProps {
  origin: Coordinate | null;
  onSelect(route: RouteSummary): void;
}

function RouteChoices({ origin, onSelect }: RouteChoicesProps): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const criteria = useMemo(() => ({ searchText, filters: NO_ROUTE_FILTERS }), [searchText]);
  const { query, routes } = useRouteSearch(origin, criteria);

  function renderWithoutRoutes() {
    if (query.error) {
      return <RetryBanner error={query.error} onRetry={query.refetch} />;
    }
    if (origin && query.isPending) {
      return (
        <Skeleton repeatCount={2}>
          <SkeletonBlock height={ROUTE_TILE_HEIGHT} />
        </Skeleton>
      );
    }
    return (
      <Text color="textMuted">
        {origin ? 'No routes match near here.' : 'Choose a place first, to see the routes near it.'}
      </Text>
    );
  }

  return (
    <>
      <SearchField placeholder="Route or area" value={text} onChangeText={setText} />
      {routes.length === 0 && renderWithoutRoutes()}
      {routes.slice(0, MAX_CHOICE_COUNT).map(route => (
        <RouteTile key={route.id} route={route} onPress={() => onSelect(route)} />
      ))}
    </>
  );
}
