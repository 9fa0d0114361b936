import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { useCurrentUser } from '../../context/UserScopeContext';
import { Banner } from '../common/Banner';
import { FormTextField } from '../common/forms/FormTextField';
import { Column } from '../common/Stack';
import { PlaceField } from '../places/PlaceField';
import { isNearHome, type EventFormValues } from './eventForm';

export function MeetingPointFields({
  control,
}: {
  control: Control<EventFormValues>;
}): ReactElement {
  const user = useCurrentUser();
  const { field: pointField, fieldState } = useController({ control, name: 'meetingPoint' });
  const { field: labelField } = useController({ control, name: 'meetLabel' });
  const point = pointField.value;
  return (
    <Column gap="md">
      <PlaceField
        label="Meeting point"
        icon="walk"
        value={point && { ...point, label: labelField.value }}
        errorMessage={fieldState.error?.message}
        hint="Every Pramble member can see it, so choose somewhere public."
        onChange={({ lat, lng, label }) => {
          pointField.onChange({ lat, lng });
          labelField.onChange(label);
        }}
      />
      {point && isNearHome(point, user) && (
        <Banner
          icon="home-alert-outline"
          message="This is close to your home. A spot further away keeps where you live private."
        />
      )}
      {point && (
        <FormTextField
          control={control}
          name="meetLabel"
          label="Name of the spot"
          placeholder="Park gates, by the café"
          characterLimit={limits.eventMeetLabel.maxLength}
        />
      )}
    </Column>
  );
}
