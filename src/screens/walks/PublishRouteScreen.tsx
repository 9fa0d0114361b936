import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { FormTextField } from '../../components/common/forms/FormTextField';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { AttributeErrorSummary, AttributeFields } from '../../components/walks/AttributeFields';
import { PublishFields } from '../../components/walks/PublishFields';
import { SharedPhotosField } from '../../components/walks/SharedPhotosField';
import {
  pickAttributes,
  routeFormSchema,
  type RouteFormValues,
  selectSharedPhotos,
  toRouteDetails,
} from '../../components/walks/walkForms';
import { WalkView } from '../../components/walks/WalkView';
import { useUserScope } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { OwnWalk } from '../../hooks/walks/useWalk';
import type { ScreenProps } from '../../navigation/parameters';
import { enqueueRoute } from '../../offline/routeUpload';

const TITLE = 'Publish as route';

export function PublishRouteScreen({ route }: ScreenProps<'PublishRoute'>): ReactElement {
  return (
    <WalkView walkId={route.params.walkId} title={TITLE}>
      {walk => <PublishRouteForm walk={walk} />}
    </WalkView>
  );
}

/** Continues a queued or refused route where there is one. */
function getDefaultValues({ content, routeUpload }: OwnWalk): RouteFormValues {
  const draft = routeUpload?.payload;
  return {
    ...pickAttributes(draft ?? content),
    title: draft?.name ?? content.title,
    areaName: draft?.areaName ?? '',
    isAreaNameRequired: false,
    isStartPublic: draft?.isStartPublic ?? false,
    isEndPublic: draft?.isEndPublic ?? false,
    sharedPhotoIds: routeUpload?.photos.map(photo => photo.id) ?? [],
  };
}

function PublishRouteForm({ walk }: { walk: OwnWalk }): ReactElement {
  const navigation = useNavigation();
  const { uploadQueue } = useUserScope();
  const { submission, ...form } = useValidatedForm({
    schema: routeFormSchema,
    defaultValues: getDefaultValues(walk),
    async onSubmit(values) {
      const photos = selectSharedPhotos(walk.photos, values);
      await enqueueRoute(uploadQueue, walk.content.id, toRouteDetails(values), photos);
      disableDiscardGuard();
      navigation.goBack();
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const footer = (
    <>
      <AttributeErrorSummary />
      <SubmitButton label="Publish route" submission={submission} />
    </>
  );
  return (
    <FormProvider {...form}>
      <ScrollScreen title={TITLE} kind="modal" footer={footer}>
        <Text color="textMuted">
          Anyone on Pramble can find this route and review it. Your note stays private.
        </Text>
        <FormTextField
          control={form.control}
          name="title"
          label="Route name"
          characterLimit={limits.routeName.maxLength}
          returnKeyType="done"
        />
        <AttributeFields />
        <Section title="What others see">
          <PublishFields walk={walk.content} />
        </Section>
        <SharedPhotosField photos={walk.photos} />
      </ScrollScreen>
    </FormProvider>
  );
}
