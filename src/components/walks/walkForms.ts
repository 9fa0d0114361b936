import Joi from 'joi';
import { limits } from '../../api/generated/limits';
import type { RouteDetails } from '../../offline/routeUpload';
import type { DraftPhoto } from '../../offline/uploadTypes';
import { createTextSchema } from '../../utils/validation';
import type { WalkAttributes } from '../../utils/walkContent';

export interface WalkFormValues extends WalkAttributes {
  title: string;
  note: string;
  photos: DraftPhoto[];
}

export interface RouteFormValues extends WalkAttributes {
  title: string;
  areaName: string;
  /** The gazetteer knows no town nearby, so the server could not fill in the area. */
  isAreaNameRequired: boolean;
  isStartPublic: boolean;
  isEndPublic: boolean;
  sharedPhotoIds: string[];
}

export interface SaveFormValues extends WalkFormValues, RouteFormValues {
  isPublishing: boolean;
  isPosting: boolean;
  caption: string;
}

const titleSchema = createTextSchema({
  ...limits.walkTitle,
  requiredMessage: 'Give your walk a title.',
});
export const routeNameSchema = createTextSchema({
  ...limits.routeName,
  requiredMessage: 'Give your route a name.',
});
export const requiredAreaNameSchema = createTextSchema({
  ...limits.areaName,
  requiredMessage: 'Name the area, so that parents can find the route.',
});
const areaNameSchema = Joi.when('isAreaNameRequired', {
  is: true,
  then: requiredAreaNameSchema,
  otherwise: createTextSchema({ maxLength: limits.areaName.maxLength }),
});
const answerSchema = Joi.any()
  .invalid(null)
  .messages({ 'any.invalid': 'A route needs this answer.' });

const createAttributeRules = (schema: Joi.Schema) => ({
  buggyFriendly: schema,
  stepFree: schema,
  surface: schema,
  difficulty: schema,
});
export const requiredAttributeRules = createAttributeRules(answerSchema);
const applyWhen = (switchName: keyof SaveFormValues, schema: Joi.Schema) =>
  Joi.when(switchName, { is: true, then: schema });

const walkRules = { title: titleSchema, note: createTextSchema(limits.walkNote) };

// Fields without a rule are switches and pickers, which cannot hold an invalid value.
export const walkFormSchema = Joi.object<WalkFormValues>(walkRules).unknown();

export const routeFormSchema = Joi.object<RouteFormValues>({
  title: routeNameSchema,
  areaName: areaNameSchema,
  ...requiredAttributeRules,
}).unknown();

export const saveFormSchema = Joi.object<SaveFormValues>({
  ...walkRules,
  ...createAttributeRules(applyWhen('isPublishing', answerSchema)),
  areaName: applyWhen('isPublishing', areaNameSchema),
  caption: applyWhen('isPosting', createTextSchema(limits.postCaption)),
}).unknown();

export function pickAttributes(source: WalkAttributes): WalkAttributes {
  const { buggyFriendly, stepFree, surface, difficulty } = source;
  return { buggyFriendly, stepFree, surface, difficulty };
}

export function toRouteDetails(values: RouteFormValues): RouteDetails {
  const { buggyFriendly, stepFree, surface, difficulty, isStartPublic, isEndPublic } = values;
  if (buggyFriendly === null || stepFree === null || surface === null || difficulty === null) {
    throw new Error('toRouteDetails needs validated values, but an attribute is null');
  }
  // Without an area name, the server uses the nearest town or suburb.
  const areaName = values.areaName || undefined;
  return {
    name: values.title,
    areaName,
    buggyFriendly,
    stepFree,
    surface,
    difficulty,
    isStartPublic,
    isEndPublic,
  };
}

export function selectSharedPhotos(photos: DraftPhoto[], values: RouteFormValues): DraftPhoto[] {
  return photos.filter(photo => values.sharedPhotoIds.includes(photo.id));
}
