import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useUserScope } from '../../context/UserScopeContext';
import { type Submission, useValidatedForm } from '../../hooks/useValidatedForm';
import { type CroppedWalk, useCroppedWalk } from '../../hooks/walks/useCroppedWalk';
import { saveRecordedWalk } from '../../offline/saveRecordedWalk';
import type { FinishedWalk } from '../../recording/recorderTypes';
import { UNSET_ATTRIBUTES } from '../../utils/walkContent';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { useDiscardGuard } from '../common/overlays/useDiscardGuard';
import {
  pickAttributes,
  saveFormSchema,
  type SaveFormValues,
  selectSharedPhotos,
  toRouteDetails,
} from './walkForms';

const DEFAULT_VALUES: SaveFormValues = {
  ...UNSET_ATTRIBUTES,
  title: '',
  note: '',
  photos: [],
  isPublishing: false,
  areaName: '',
  isAreaNameRequired: false,
  isStartPublic: false,
  isEndPublic: false,
  isPosting: false,
  caption: '',
  sharedPhotoIds: [],
};

interface SaveWalkForm {
  form: UseFormReturn<SaveFormValues>;
  submission: Submission;
  crop: CroppedWalk;
  /** Asks for confirmation first. */
  discardWalk(): Promise<void>;
}

export function useSaveWalkForm(finishedWalk: FinishedWalk): SaveWalkForm {
  const navigation = useNavigation();
  const scope = useUserScope();
  const requestConfirmation = useConfirmation();
  const crop = useCroppedWalk(finishedWalk);

  const { submission, ...form } = useValidatedForm({
    schema: saveFormSchema,
    defaultValues: DEFAULT_VALUES,
    async onSubmit(values) {
      const { id, routeId } = finishedWalk;
      const { title, note, photos, caption } = values;
      await saveRecordedWalk(scope, {
        walk: { ...crop.track, ...pickAttributes(values), id, routeId, title, note },
        photos,
        sharedPhotos: selectSharedPhotos(photos, values),
        route: values.isPublishing ? toRouteDetails(values) : null,
        post: values.isPosting ? { caption } : null,
      });
      disableDiscardGuard();
      navigation.dispatch(StackActions.replace('Walk', { walkId: id }));
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty || crop.isCropped);

  // "A public spot" was said of the ends as they were. After a change, one may be the front door.
  const { setValue } = form;
  useEffect(() => {
    setValue('isStartPublic', false);
    setValue('isEndPublic', false);
  }, [crop.range, setValue]);

  async function discardWalk() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this walk?',
      message: 'Its track will be deleted from your phone. This can’t be undone.',
      confirmLabel: 'Discard walk',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await scope.recorder.clear();
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  return { form, submission, crop, discardWalk };
}
