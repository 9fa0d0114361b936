import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { FormTextField } from '../common/forms/FormTextField';
import { Column } from '../common/Stack';
import { PhotoField } from '../uploads/PhotoField';
import type { WalkFormValues } from './walkForms';

export function WalkDetailFields(): ReactElement {
  const { control } = useFormContext<WalkFormValues>();
  const { field: photos } = useController({ control, name: 'photos' });
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Round the duck pond"
        characterLimit={limits.walkTitle.maxLength}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Only you can see your note."
        characterLimit={limits.walkNote.maxLength}
        multiline
      />
      <PhotoField
        value={photos.value}
        onChange={photos.onChange}
        maxCount={limits.walkPhotos.maxCount}
      />
    </Column>
  );
}
