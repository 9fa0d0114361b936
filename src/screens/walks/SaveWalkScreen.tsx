import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { FieldMessage } from '../../components/common/forms/FieldMessage';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { MessageView } from '../../components/common/MessageView';
import { ScrollScreen } from '../../components/common/Screen';
import { AttributeErrorSummary, AttributeFields } from '../../components/walks/AttributeFields';
import { CropSection } from '../../components/walks/CropSection';
import { describeLengthError } from '../../components/walks/describeWalk';
import { SharingFields } from '../../components/walks/SharingFields';
import { useSaveWalkForm } from '../../components/walks/useSaveWalkForm';
import { WalkDetailFields } from '../../components/walks/WalkDetailFields';
import { useUnits, useUserScope } from '../../context/UserScopeContext';
import type { ScreenProps } from '../../navigation/parameters';
import type { FinishedWalk } from '../../recording/recorderTypes';

const TITLE = 'Save walk';

export function SaveWalkScreen({ navigation }: ScreenProps<'SaveWalk'>): ReactElement {
  const { recorder } = useUserScope();
  // Read once: saving clears the recorder while this screen is still animating out.
  const [finishedWalk] = useState(recorder.store.getState().finishedWalk);
  if (finishedWalk) {
    return <SaveWalkForm finishedWalk={finishedWalk} />;
  }
  return (
    <ScrollScreen title={TITLE} kind="modal">
      <MessageView
        icon="walk"
        message="There’s no walk waiting to be saved."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}

function SaveWalkForm({ finishedWalk }: { finishedWalk: FinishedWalk }): ReactElement {
  const { form, submission, crop, discardWalk } = useSaveWalkForm(finishedWalk);
  const lengthError = describeLengthError(crop.track, useUnits());
  const footer = (
    <>
      {lengthError !== null && <FieldMessage error={lengthError} />}
      <AttributeErrorSummary />
      <SubmitButton label="Save" submission={submission} isDisabled={lengthError !== null} />
    </>
  );
  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={TITLE}
        kind="modal"
        accessory={
          <Button
            label="Discard"
            variant="dangerLink"
            isDisabled={submission.isSubmitting}
            onPress={discardWalk}
          />
        }
        footer={footer}
      >
        <CropSection recordedTrack={finishedWalk.segments} crop={crop} />
        <WalkDetailFields />
        <AttributeFields />
        <SharingFields walk={crop.track} />
      </ScrollScreen>
    </FormProvider>
  );
}
