import { useEffect, useMemo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { usePlaceNameQuery } from '../../api/places';
import { usePublishPreviewQuery } from '../../api/walks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStableValue } from '../../hooks/useStableValue';
import { type Coordinate, decodeTrack, measureDistanceM, type Track } from '../../utils/geometry';
import type { WalkTrack } from '../../utils/walkContent';
import { ConflictBanner } from '../accessibility/ConflictBanner';
import { FormTextField } from '../common/forms/FormTextField';
import { Column } from '../common/Stack';
import { SwitchRow } from '../common/SwitchRow';
import { PublishPreview } from './PublishPreview';
import type { RouteFormValues } from './walkForms';

/** Ends that are further apart could be a park gate and a front door. */
const MAX_LOOP_GAP_M = 50;
const PREVIEW_DELAY_MS = 300;
const PUBLIC_SPOT_HINT = 'Such as a park gate or car park. Leave it off if it’s anyone’s home.';

function isLoop(track: Track): boolean {
  const start = track[0]?.[0];
  const end = track.at(-1)?.at(-1);
  return !!start && !!end && measureDistanceM(start, end) <= MAX_LOOP_GAP_M;
}

function PublicEndSwitches({ track }: { track: Track }): ReactElement {
  const { setValue } = useFormContext<RouteFormValues>();
  const { isStartPublic = false, isEndPublic = false } = useWatch<RouteFormValues>();
  const setStart = (value: boolean) => setValue('isStartPublic', value, { shouldDirty: true });
  const setEnd = (value: boolean) => setValue('isEndPublic', value, { shouldDirty: true });

  if (isLoop(track)) {
    return (
      <SwitchRow
        label="Starts and ends at a public spot"
        description={PUBLIC_SPOT_HINT}
        value={isStartPublic && isEndPublic}
        onChange={value => [setStart, setEnd].forEach(setPublic => setPublic(value))}
      />
    );
  }
  return (
    <>
      <SwitchRow
        label="Starts at a public spot"
        description={PUBLIC_SPOT_HINT}
        value={isStartPublic}
        onChange={setStart}
      />
      <SwitchRow label="Ends at a public spot" value={isEndPublic} onChange={setEnd} />
    </>
  );
}

/** Fills the area name while it is empty. `visibleStart` is masked, so the name reveals no home. */
function useAreaNameSuggestion(visibleStart: Coordinate | null) {
  const { getValues, setValue } = useFormContext<RouteFormValues>();
  const suggestion = usePlaceNameQuery(visibleStart).data?.areaName;
  useEffect(() => {
    setValue('isAreaNameRequired', suggestion === null);
    if (suggestion && getValues('areaName') === '') {
      setValue('areaName', suggestion);
    }
  }, [getValues, setValue, suggestion]);
}

/** The public-ends question, a preview of its result, and the area name. */
export function PublishFields({ walk }: { walk: WalkTrack }): ReactElement {
  const { control } = useFormContext<RouteFormValues>();
  const { isStartPublic, isEndPublic, buggyFriendly, stepFree, isAreaNameRequired } = useWatch({
    control,
  });
  const { polyline, segmentStarts, uncroppedStart, uncroppedEnd } = walk;
  const source = useDebouncedValue(
    useStableValue({ polyline, segmentStarts, uncroppedStart, uncroppedEnd }),
    PREVIEW_DELAY_MS,
  );
  const track = useMemo(() => decodeTrack(source), [source]);
  const previewQuery = usePublishPreviewQuery({ ...source, isStartPublic, isEndPublic });
  const preview = previewQuery.data;
  const visibleTrack = useMemo(() => (preview ? decodeTrack(preview) : []), [preview]);
  useAreaNameSuggestion(visibleTrack[0]?.[0] ?? null);

  return (
    <Column gap="lg">
      <PublicEndSwitches track={track} />
      <PublishPreview query={previewQuery} track={track} visibleTrack={visibleTrack} />
      <ConflictBanner
        claims={{ buggyFriendly, stepFree }}
        mappedObstacles={preview?.mappedObstacles ?? []}
      />
      <FormTextField
        control={control}
        name="areaName"
        label="Area"
        placeholder={isAreaNameRequired ? 'Name the town or area' : 'The nearest town or suburb'}
        characterLimit={limits.areaName.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Column>
  );
}
