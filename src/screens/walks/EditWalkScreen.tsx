import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { UploadNotice } from '../../components/uploads/UploadNotice';
import { AttributeFields } from '../../components/walks/AttributeFields';
import { WalkDetailFields } from '../../components/walks/WalkDetailFields';
import { pickAttributes, walkFormSchema } from '../../components/walks/walkForms';
import { WalkView } from '../../components/walks/WalkView';
import { useUserScope } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import type { ScreenProps } from '../../navigation/parameters';
import { enqueueWalk } from '../../offline/walkUpload';

const TITLE = 'Edit walk';

export function EditWalkScreen({ route }: ScreenProps<'EditWalk'>): ReactElement {
  return (
    <WalkView walkId={route.params.walkId} title={TITLE}>
      {walk => <EditWalkForm walk={walk} />}
    </WalkView>
  );
}

function EditWalkForm({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const { uploadQueue } = useUserScope();
  const { content, upload } = walk;
  const { submission, ...form } = useValidatedForm({
    schema: walkFormSchema,
    defaultValues: {
      ...pickAttributes(content),
      title: content.title,
      note: content.note ?? '',
      photos: walk.photos,
    },
    async onSubmit({ photos, ...details }) {
      const payload = { walk: { ...content, ...details }, isEdit: walk.isUploaded };
      await enqueueWalk(uploadQueue, payload, photos);
      disableDiscardGuard();
      navigation.goBack();
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={TITLE}
        kind="modal"
        footer={<SubmitButton label="Save changes" submission={submission} />}
      >
        {upload?.status === 'refused' && <UploadNotice upload={upload} />}
        <WalkDetailFields />
        <AttributeFields />
        {walk.serverCopy?.publishedRouteId ? (
          <Text variant="small" color="textMuted">
            Your published route keeps its own name, photos and answers. You can change those on the
            route.
          </Text>
        ) : null}
      </ScrollScreen>
    </FormProvider>
  );
}
