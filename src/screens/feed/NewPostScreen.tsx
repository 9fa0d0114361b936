import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { Banner } from '../../components/common/Banner';
import { FieldMessage } from '../../components/common/forms/FieldMessage';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { PostSubjectField } from '../../components/posts/PostSubjectField';
import { useNewPostForm } from '../../components/posts/useNewPostForm';
import { usePostSubject } from '../../components/posts/usePostSubject';
import { PhotoField } from '../../components/uploads/PhotoField';
import { SharedPhotosField } from '../../components/walks/SharedPhotosField';
import { useToast } from '../../context/ToastContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { ScreenProps } from '../../navigation/parameters';

export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>): ReactElement {
  const { walkId, routeId, draftId } = route.params ?? {};
  const showToast = useToast();
  const isOnline = useConnectionStatus() === 'online';
  const subject = usePostSubject(walkId, routeId);
  const { form, contentError } = useNewPostForm({ subject, draftId, onQueued: closeEditor });
  const { control, submission, formState } = form;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor() {
    showToast(isOnline ? 'Your post is on its way.' : 'We’ll post it when you’re back online.');
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        kind="modal"
        title="New post"
        footer={
          <>
            <FieldMessage error={contentError} />
            <SubmitButton
              label="Post"
              submission={submission}
              isDisabled={subject !== null && !subject.attachment}
            />
          </>
        }
      >
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder="How was it?"
          characterLimit={limits.postCaption.maxLength}
          multiline
        />
        <PostSubjectField
          subject={subject}
          onChooseWalk={() => navigation.navigate('ChooseWalk')}
          onRemove={() => navigation.setParams({ walkId: undefined, routeId: undefined })}
        />
        <SharedPhotosField photos={subject?.walkPhotos ?? []} />
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotoField
              value={field.value}
              onChange={field.onChange}
              maxCount={limits.postPhotos.maxCount}
            />
          )}
        />
        <Banner
          tone="accent"
          icon="earth"
          message="Anyone on Pramble can see your post and the name of its area."
        />
      </ScrollScreen>
    </FormProvider>
  );
}
