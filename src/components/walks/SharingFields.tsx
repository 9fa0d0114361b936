import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { useUnits } from '../../context/UserScopeContext';
import type { WalkTrack } from '../../utils/walkContent';
import { FadeIn } from '../common/FadeIn';
import { FormTextField } from '../common/forms/FormTextField';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { describeRouteMinimum, isLongEnoughToPublish } from './describeWalk';
import { PublishFields } from './PublishFields';
import { SharedPhotosField } from './SharedPhotosField';
import type { SaveFormValues } from './walkForms';

/** The "publish as route" and "post to feed" switches of Save walk, with what each one needs. */
export function SharingFields({ walk }: { walk: WalkTrack }): ReactElement {
  const units = useUnits();
  const { control, setValue } = useFormContext<SaveFormValues>();
  const { field: publishing } = useController({ control, name: 'isPublishing' });
  const { field: posting } = useController({ control, name: 'isPosting' });
  const photos = useWatch({ control, name: 'photos' });
  const canPublish = isLongEnoughToPublish(walk);

  // Cropping can take the walk below the minimum after the switch was turned on.
  useEffect(() => {
    if (!canPublish) {
      setValue('isPublishing', false);
    }
  }, [canPublish, setValue]);

  return (
    <Section title="Share it">
      <Panel>
        <SwitchRow
          icon="map-marker-path"
          label="Publish as route"
          description={
            canPublish
              ? 'Anyone on Pramble can find it by its title, and review it.'
              : describeRouteMinimum(units)
          }
          value={publishing.value}
          onChange={publishing.onChange}
          isDisabled={!canPublish}
        />
        {publishing.value && canPublish && (
          <FadeIn>
            <PublishFields walk={walk} />
          </FadeIn>
        )}
      </Panel>
      <Panel>
        <SwitchRow
          icon="image-multiple-outline"
          label="Post to feed"
          description="Anyone on Pramble can see it. Private starts and ends stay hidden."
          value={posting.value}
          onChange={posting.onChange}
        />
        {posting.value && (
          <FormTextField
            control={control}
            name="caption"
            label="Caption"
            characterLimit={limits.postCaption.maxLength}
            multiline
          />
        )}
      </Panel>
      {(publishing.value || posting.value) && <SharedPhotosField photos={photos} />}
    </Section>
  );
}
