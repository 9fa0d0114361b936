import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { limits } from '../../api/generated/limits';
import { useRouteUpdate, type Route } from '../../api/routes';
import { useServices } from '../../context/ServicesContext';
import { useApi } from '../../context/UserScopeContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { toRemotePhotos } from '../../offline/draftPhotos';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { sendPhoto } from '../../offline/userUploadQueue';
import { ConflictBanner } from '../accessibility/ConflictBanner';
import { FormTextField } from '../common/forms/FormTextField';
import { SubmitButton } from '../common/forms/SubmitButton';
import { useDiscardGuard } from '../common/overlays/useDiscardGuard';
import { ScrollScreen } from '../common/Screen';
import { Text } from '../common/Text';
import { PhotoField } from '../uploads/PhotoField';
import { AttributeErrorSummary, AttributeFields } from '../walks/AttributeFields';
import {
  requiredAreaNameSchema,
  requiredAttributeRules,
  routeNameSchema,
} from '../walks/walkForms';

type RouteValues = Pick<
  Route,
  'name' | 'areaName' | 'buggyFriendly' | 'stepFree' | 'surface' | 'difficulty'
> & { photos: DraftPhoto[] };

const routeSchema = Joi.object<RouteValues>({
  name: routeNameSchema,
  areaName: requiredAreaNameSchema,
  ...requiredAttributeRules,
  photos: Joi.array(),
});

function toRouteValues(route: Route): RouteValues {
  const { name, areaName, buggyFriendly, stepFree, surface, difficulty } = route;
  const photos = toRemotePhotos({ photoIds: route.photoIds ?? [], photoUrls: route.photoUrls });
  return { name, areaName, buggyFriendly, stepFree, surface, difficulty, photos };
}

export function RouteForm({ route }: { route: Route }): ReactElement {
  const navigation = useNavigation();
  const api = useApi();
  const { files } = useServices();
  const updateRoute = useRouteUpdate(route.id);
  const form = useValidatedForm({
    schema: routeSchema,
    defaultValues: toRouteValues(route),
    onSubmit: saveRoute,
  });
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const photosField = useController({ control, name: 'photos' }).field;
  const [buggyFriendly, stepFree] = form.watch(['buggyFriendly', 'stepFree']);

  async function saveRoute({ photos, ...attributes }: RouteValues) {
    for (const photo of photos) {
      if ('path' in photo) {
        await sendPhoto(api, photo.id, await files.createUploadPart(photo.path, photo.mimeType));
      }
    }
    await updateRoute({ ...attributes, photoIds: photos.map(photo => photo.id) });
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        kind="modal"
        title="Edit route"
        footer={
          <>
            <AttributeErrorSummary />
            <SubmitButton label="Save changes" submission={form.submission} />
          </>
        }
      >
        <FormTextField
          control={control}
          name="name"
          label="Route name"
          characterLimit={limits.routeName.maxLength}
        />
        <FormTextField
          control={control}
          name="areaName"
          label="Area"
          characterLimit={limits.areaName.maxLength}
        />
        <AttributeFields />
        <ConflictBanner
          claims={{ buggyFriendly, stepFree }}
          mappedObstacles={route.mappedObstacles}
        />
        <PhotoField
          value={photosField.value}
          onChange={photosField.onChange}
          maxCount={limits.walkPhotos.maxCount}
        />
        <Text variant="small" color="textMuted">
          Everyone on Pramble can see this route and its photos.
        </Text>
      </ScrollScreen>
    </FormProvider>
  );
}
