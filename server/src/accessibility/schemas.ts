import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../schemas/common.js';
import { FACILITY_KINDS, OBSTACLE_KINDS, SURFACE_KINDS } from './mapTags.js';

export const obstacleKindSchema = z.enum(OBSTACLE_KINDS).meta({ id: 'ObstacleKind' });
export const facilityKindSchema = z.enum(FACILITY_KINDS).meta({ id: 'FacilityKind' });

export const mappedObstaclesSchema = z
  .array(obstacleKindSchema)
  .meta({ description: 'The kinds of obstacle on the visible line, except steps with a ramp.' });

const waypointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  distanceM: z.int().meta({ description: 'Along the visible line, ignoring its gaps.' }),
});

const obstacleSchema = waypointSchema
  .extend({ kind: obstacleKindSchema, stepCount: z.int().nullable(), hasRamp: z.boolean() })
  .meta({ id: 'RouteObstacle' });

const facilitySchema = waypointSchema
  .extend({ kind: facilityKindSchema, name: z.string().nullable() })
  .meta({ id: 'RouteFacility' });

export const accessibilityReportSchema = z
  .object({
    obstacles: z.array(obstacleSchema).meta({ description: 'One for each pass, in order.' }),
    facilities: z.array(facilitySchema).meta({ description: 'One for each pass, in order.' }),
    surfaces: z
      .array(z.object({ kind: z.enum(SURFACE_KINDS), lengthM: z.int() }))
      .meta({ description: 'The checked length by surface, longest first.' }),
    checkedM: z.int().meta({ description: 'Length that was matched to mapped paths.' }),
    offPathM: z.int().meta({ description: 'Length that follows no mapped path.' }),
    outsideMapM: z.int().meta({ description: 'Length outside the imported regions.' }),
    mapDate: z.iso.date().meta({ description: 'Date of the oldest map data used.' }),
  })
  .meta({ id: 'AccessibilityReport' });

export type AccessibilityReport = z.infer<typeof accessibilityReportSchema>;
