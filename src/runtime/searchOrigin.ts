import Joi from 'joi';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadPersistedStore } from '../offline/persistedStore';
import type { LocationWatcher } from '../recording/locationWatcher';
import type { LocationFix } from '../services/location';
import type { PermissionService } from '../services/permissions';
import type { KeyValueStorage } from '../services/storage';
import { measureDistanceM, type Coordinate } from '../utils/geometry';

const LOCATE_TIMEOUT_MS = 10_000;
const SUFFICIENT_ACCURACY_M = 100;
/** A smaller move keeps the origin, and therefore every query key that contains it. */
const MIN_ORIGIN_MOVE_M = 200;

export interface LabelledCoordinate extends Coordinate {
  label: string;
}

interface StoredOrigin {
  chosenPlace: LabelledCoordinate | null;
  /** The device's last position, rounded to about 100 m. */
  deviceOrigin: Coordinate | null;
}

interface DeviceState {
  position: Coordinate | null;
  /** True once an attempt has ended without a position. */
  isUnavailable: boolean;
}

/** The point that Discover, the Nearby feed and Events search around. */
export interface SearchOrigin {
  originStore: StoreApi<StoredOrigin>;
  deviceStore: StoreApi<DeviceState>;
  /** Never prompts. Runs the GPS only until it has one sufficiently accurate fix. */
  locateDevice(): Promise<void>;
  dispose(): void;
}

const coordinateSchema = Joi.object({ lat: Joi.number().required(), lng: Joi.number().required() });

function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export async function loadSearchOrigin(
  storage: KeyValueStorage,
  permissions: PermissionService,
  locationWatcher: LocationWatcher,
): Promise<SearchOrigin> {
  const originStore = await loadPersistedStore<StoredOrigin>(storage, {
    key: 'searchOrigin',
    version: 1,
    schema: Joi.object({
      chosenPlace: coordinateSchema.append({ label: Joi.string().required() }).allow(null),
      deviceOrigin: coordinateSchema.allow(null),
    }),
    initialState: { chosenPlace: null, deviceOrigin: null },
  });
  // With a known position, a place that was searched for lasts only until the next launch.
  if (originStore.getState().deviceOrigin) {
    originStore.setState({ chosenPlace: null });
  }
  const deviceStore = createStore<DeviceState>(() => ({ position: null, isUnavailable: false }));
  let cancelWatch: (() => void) | null = null;
  let isDisposed = false;

  function releaseWatcher() {
    cancelWatch?.();
    cancelWatch = null;
  }

  function handleFix({ lat, lng, accuracyM }: LocationFix) {
    const position = { lat, lng };
    const { deviceOrigin } = originStore.getState();
    const minMoveM = Math.max(MIN_ORIGIN_MOVE_M, accuracyM);
    if (!deviceOrigin || measureDistanceM(deviceOrigin, position) > minMoveM) {
      originStore.setState({ deviceOrigin: roundCoordinate(position) });
    }
    deviceStore.setState({ position, isUnavailable: false });
    if (accuracyM <= SUFFICIENT_ACCURACY_M) {
      releaseWatcher();
    }
  }

  function handleTimeout() {
    releaseWatcher();
    deviceStore.setState(({ position }) => ({ isUnavailable: position === null }));
  }

  async function locateDevice() {
    const { status } = await permissions.checkLocation();
    releaseWatcher();
    if (isDisposed) {
      return;
    }
    if (status !== 'granted') {
      originStore.setState({ deviceOrigin: null });
      deviceStore.setState({ position: null, isUnavailable: true });
      return;
    }
    const timeoutId = setTimeout(handleTimeout, LOCATE_TIMEOUT_MS);
    const unsubscribe = locationWatcher.subscribe(handleFix);
    cancelWatch = () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  return {
    originStore,
    deviceStore,
    locateDevice,
    dispose() {
      isDisposed = true;
      releaseWatcher();
    },
  };
}
