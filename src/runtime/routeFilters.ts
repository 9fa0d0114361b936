import Joi from 'joi';
import type { StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../api/types';
import { loadPersistedStore } from '../offline/persistedStore';
import type { KeyValueStorage } from '../services/storage';

export interface RouteFilters {
  buggy: boolean;
  stepFree: boolean;
  minDistanceM: number;
  /** Null is no limit. */
  maxDistanceM: number | null;
  difficulty: Schemas['Difficulty'][];
  surface: Schemas['Surface'][];
  facilities: Schemas['Facility'][];
}

export const NO_ROUTE_FILTERS: RouteFilters = {
  buggy: false,
  stepFree: false,
  minDistanceM: 0,
  maxDistanceM: null,
  difficulty: [],
  surface: [],
  facilities: [],
};

export function hasDistanceFilter({ minDistanceM, maxDistanceM }: RouteFilters): boolean {
  return minDistanceM > 0 || maxDistanceM !== null;
}

export function countActiveFilters(filters: RouteFilters): number {
  const { buggy, stepFree, difficulty, surface, facilities } = filters;
  const groups = [buggy, stepFree, hasDistanceFilter(filters), difficulty.length, surface.length];
  return groups.filter(Boolean).length + facilities.length;
}

export function loadRouteFilterStore(storage: KeyValueStorage): Promise<StoreApi<RouteFilters>> {
  const distanceSchema = Joi.number().integer().min(0);
  return loadPersistedStore<RouteFilters>(storage, {
    key: 'routeFilters',
    version: 1,
    schema: Joi.object({
      buggy: Joi.boolean(),
      stepFree: Joi.boolean(),
      minDistanceM: distanceSchema,
      maxDistanceM: distanceSchema.allow(null),
      difficulty: Joi.array().items(Joi.valid('easy', 'moderate', 'hard')),
      surface: Joi.array().items(Joi.valid('paved', 'gravel', 'grass', 'mixed')),
      facilities: Joi.array().items(Joi.valid('playground', 'toilets', 'cafe')),
    }),
    initialState: NO_ROUTE_FILTERS,
  });
}
