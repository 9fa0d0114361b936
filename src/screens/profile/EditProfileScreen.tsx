import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { useProfileUpdate } from '../../api/currentUser';
import { limits } from '../../api/generated/limits';
import { DisplayNameField } from '../../components/auth/AccountFields';
import { displayNameSchema } from '../../components/auth/accountSchemas';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { AvatarField, type AvatarChoice } from '../../components/profile/AvatarField';
import { useServices } from '../../context/ServicesContext';
import { useApi, useCurrentUser } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ScreenProps } from '../../navigation/parameters';
import { sendPhoto } from '../../offline/userUploadQueue';
import { createTextSchema } from '../../utils/validation';

const profileSchema = Joi.object<{ displayName: string; bio: string }>({
  displayName: displayNameSchema,
  bio: createTextSchema(limits.bio),
});

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const api = useApi();
  const { files } = useServices();
  const { displayName, bio, avatarUrl } = useCurrentUser();
  const updateProfile = useProfileUpdate();
  const [avatar, setAvatar] = useState<AvatarChoice>('unchanged');

  /** Returns the photo ID to save: null clears the avatar, and undefined keeps it. */
  async function uploadAvatar(): Promise<string | null | undefined> {
    if (typeof avatar === 'string') {
      return avatar === 'removed' ? null : undefined;
    }
    await sendPhoto(api, avatar.id, await files.createUploadPart(avatar.path, avatar.mimeType));
    return avatar.id;
  }

  const { control, formState, submission } = useValidatedForm({
    schema: profileSchema,
    defaultValues: { displayName, bio },
    async onSubmit(values) {
      await updateProfile({ ...values, avatarPhotoId: await uploadAvatar() });
      disableDiscardGuard();
      navigation.goBack();
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || avatar !== 'unchanged');

  return (
    <ScrollScreen
      title="Edit profile"
      kind="modal"
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <AvatarField
        displayName={displayName}
        savedUrl={avatarUrl}
        value={avatar}
        onChange={setAvatar}
      />
      <DisplayNameField control={control} name="displayName" />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Who do you walk with, and what do you look for?"
        multiline
        characterLimit={limits.bio.maxLength}
      />
    </ScrollScreen>
  );
}
