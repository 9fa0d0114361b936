import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { EventDetail } from '../../api/eventCache';
import { useEventQuery } from '../../api/events';
import { limits } from '../../api/generated/limits';
import { Banner } from '../../components/common/Banner';
import { FieldMessage } from '../../components/common/forms/FieldMessage';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { QueryView } from '../../components/common/QueryView';
import { ScrollScreen } from '../../components/common/Screen';
import { CapacityFields } from '../../components/events/CapacityFields';
import { DurationField } from '../../components/events/DurationField';
import {
  createDefaultValues,
  createEventSchema,
  type EventFormValues,
} from '../../components/events/eventForm';
import { EventSkeleton } from '../../components/events/EventSkeleton';
import { MeetingPointFields } from '../../components/events/MeetingPointFields';
import { StartField } from '../../components/events/StartField';
import { useSaveEvent } from '../../components/events/useSaveEvent';
import { RouteField } from '../../components/routes/RouteField';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>): ReactElement {
  return route.params ? (
    <ExistingEventForm eventId={route.params.eventId} onSaved={navigation.goBack} />
  ) : (
    <EventForm event={null} onSaved={eventId => navigation.replace('Event', { eventId })} />
  );
}

function ExistingEventForm({ eventId, onSaved }: { eventId: string; onSaved(): void }) {
  return (
    <QueryView
      query={useEventQuery(eventId)}
      title="Edit event"
      skeleton={<EventSkeleton />}
      removedMessage="This event is no longer available."
    >
      {event => <EventForm event={event} onSaved={() => onSaved()} />}
    </QueryView>
  );
}

function EventForm({ event, onSaved }: { event: EventDetail | null; onSaved(id: string): void }) {
  const { clock } = useServices();
  const saveEvent = useSaveEvent(event?.id);
  const { requestPermission } = useNotificationPermission();
  const { control, formState, submission } = useValidatedForm({
    schema: createEventSchema(event, clock.getTimeMs),
    defaultValues: createDefaultValues(event, clock.getTimeMs()),
    onSubmit: submitEvent,
  });
  const meetingPoint = useWatch({ control, name: 'meetingPoint' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  async function submitEvent(values: EventFormValues) {
    const { id } = await saveEvent(values);
    disableDiscardGuard();
    onSaved(id);
    await requestPermission();
  }

  return (
    <ScrollScreen
      kind="modal"
      title={event ? 'Edit event' : 'Host event'}
      footer={
        <>
          {hasFieldErrors && <FieldMessage error="Some details above need another look." />}
          <SubmitButton label={event ? 'Save changes' : 'Create event'} submission={submission} />
        </>
      }
    >
      {event && event.goingCount > 0 && (
        <Banner
          tone="accent"
          message="We’ll tell everyone going if you change the time or the meeting point."
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Buggies and coffee"
        characterLimit={limits.eventTitle.maxLength}
      />
      <StartField control={control} />
      <DurationField control={control} />
      <MeetingPointFields control={control} />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="The pace, the ages, how to spot you"
        characterLimit={limits.eventDescription.maxLength}
        multiline
      />
      <Controller
        control={control}
        name="route"
        render={({ field }) => (
          <RouteField value={field.value} onChange={field.onChange} origin={meetingPoint} />
        )}
      />
      <CapacityFields control={control} />
    </ScrollScreen>
  );
}
