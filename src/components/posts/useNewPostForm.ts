import Joi from 'joi';
import { useState } from 'react';
import { limits } from '../../api/generated/limits';
import { useUserScope } from '../../context/UserScopeContext';
import { useKnownOrigin } from '../../hooks/useSearchOrigin';
import { useUpload } from '../../hooks/useUploads';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { createId } from '../../utils/createId';
import { createTextSchema } from '../../utils/validation';
import type { PostSubject } from './usePostSubject';

interface NewPostValues {
  caption: string;
  photos: DraftPhoto[];
  /** The chosen photos of the attached walk. */
  sharedPhotoIds: string[];
}

interface NewPostOptions {
  subject: PostSubject | null;
  draftId: string | undefined;
  onQueued(): void;
}

const postSchema = Joi.object<NewPostValues>({
  caption: createTextSchema(limits.postCaption),
  photos: Joi.array(),
  sharedPhotoIds: Joi.array(),
});

function listPhotos(values: NewPostValues, subject: PostSubject | null): DraftPhoto[] {
  const walkPhotos = (subject?.walkPhotos ?? []).filter(
    ({ id }) => values.sharedPhotoIds.includes(id) && !values.photos.some(photo => photo.id === id),
  );
  return [...walkPhotos, ...values.photos];
}

function findContentProblem(photoCount: number, subject: PostSubject | null): string | undefined {
  const { maxCount } = limits.postPhotos;
  if (photoCount > maxCount) {
    return `A post can have up to ${maxCount} photos.`;
  }
  return subject || photoCount > 0 ? undefined : 'Add a walk or a photo.';
}

export function useNewPostForm({ subject, draftId, onQueued }: NewPostOptions): {
  form: ReturnType<typeof useValidatedForm<NewPostValues>>;
  /** Why the walk and photos cannot be posted, once the user has tried. */
  contentError: string | undefined;
} {
  const { uploadQueue } = useUserScope();
  const origin = useKnownOrigin();
  const draft = useUpload('post', draftId);
  const [id] = useState(() => draftId ?? createId());

  async function enqueuePost(values: NewPostValues) {
    const photos = listPhotos(values, subject);
    if (findContentProblem(photos.length, subject)) {
      return;
    }
    const attachment = subject?.attachment ?? null;
    await uploadQueue.enqueue({
      id,
      kind: 'post',
      payload: { id, caption: values.caption, attachment, origin: attachment ? null : origin },
      photos,
      dependsOn: attachment?.kind === 'walk' ? [attachment.id] : [],
    });
    onQueued();
  }

  const form = useValidatedForm<NewPostValues>({
    schema: postSchema,
    defaultValues: {
      caption: draft?.payload.caption ?? '',
      photos: draft?.photos ?? [],
      sharedPhotoIds: [],
    },
    onSubmit: enqueuePost,
  });
  const problem = findContentProblem(listPhotos(form.watch(), subject).length, subject);
  return { form, contentError: form.formState.isSubmitted ? problem : undefined };
}
