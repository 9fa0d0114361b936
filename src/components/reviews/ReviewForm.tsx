import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { useToast } from '../../context/ToastContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getReviewUploadId, type ReviewUpload } from '../../offline/reviewUpload';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { createTextSchema } from '../../utils/validation';
import { MultipleChoiceChips } from '../common/ChipGroup';
import { FieldMessage } from '../common/forms/FieldMessage';
import { FormTextField } from '../common/forms/FormTextField';
import { SubmitButton } from '../common/forms/SubmitButton';
import { useDiscardGuard } from '../common/overlays/useDiscardGuard';
import { ScrollScreen } from '../common/Screen';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { REVIEW_TAG_OPTIONS } from '../routes/routeOptions';
import { PhotoField } from '../uploads/PhotoField';
import { StarField } from './Stars';

type ReviewValues = Pick<ReviewUpload, 'rating' | 'text' | 'tags'> & {
  photos: DraftPhoto[];
};

const EMPTY_REVIEW: ReviewValues = { rating: 0, text: '', tags: [], photos: [] };

const reviewSchema = Joi.object<ReviewValues>({
  rating: Joi.number().min(limits.rating.min).messages({ 'number.min': 'Choose a star rating.' }),
  text: createTextSchema(limits.reviewText),
  tags: Joi.array(),
  photos: Joi.array(),
});

export interface ReviewFormProps {
  routeId: string;
  routeName: string;
  /** The queued or uploaded review to edit. */
  initialValues?: ReviewValues;
}

export function ReviewForm({ routeId, routeName, initialValues }: ReviewFormProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useConnectionStatus() === 'online';
  const { uploadQueue } = useUserScope();
  const { control, formState, submission } = useValidatedForm({
    schema: reviewSchema,
    defaultValues: initialValues ?? EMPTY_REVIEW,
    async onSubmit({ photos, ...review }) {
      const payload = { ...review, routeId, routeName };
      await uploadQueue.enqueue({
        id: getReviewUploadId(routeId),
        kind: 'review',
        payload,
        photos,
      });
      showToast(
        isOnline ? 'Thanks for your review!' : 'Saved. It will upload when you’re back online.',
      );
      disableDiscardGuard();
      navigation.goBack();
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const rating = useController({ control, name: 'rating' });
  const tags = useController({ control, name: 'tags' }).field;
  const photos = useController({ control, name: 'photos' }).field;

  return (
    <ScrollScreen
      kind="modal"
      title={initialValues ? 'Edit review' : 'Write review'}
      footer={
        <>
          {/* The stars cannot take focus, so an error beside them may be out of view. */}
          <FieldMessage error={rating.fieldState.error?.message} />
          <SubmitButton
            label={initialValues ? 'Save review' : 'Post review'}
            submission={submission}
          />
        </>
      }
    >
      <Column gap="sm">
        <Text variant="subheading" isCentered>
          How was {routeName}?
        </Text>
        <StarField
          value={rating.field.value}
          onChange={rating.field.onChange}
          isInvalid={rating.fieldState.invalid}
        />
      </Column>
      <Column gap="xs">
        <Text variant="smallStrong">What should other parents know?</Text>
        <MultipleChoiceChips
          label="Tags"
          options={REVIEW_TAG_OPTIONS}
          value={tags.value}
          onChange={tags.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="text"
        label="Your review"
        placeholder="Tight gates, steep bits, good places to stop…"
        multiline
        characterLimit={limits.reviewText.maxLength}
      />
      <PhotoField
        value={photos.value}
        onChange={photos.onChange}
        maxCount={limits.reviewPhotos.maxCount}
      />
      <Text variant="small" color="textMuted">
        Everyone on Pramble can see your review, its photos and your display name.
      </Text>
    </ScrollScreen>
  );
}
