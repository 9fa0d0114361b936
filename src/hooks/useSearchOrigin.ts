import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useConfirmation } from '../components/common/overlays/useConfirmation';
import { useServices } from '../context/ServicesContext';
import { useUserScope } from '../context/UserScopeContext';
import type { LabelledCoordinate } from '../runtime/searchOrigin';
import type { Coordinate } from '../utils/geometry';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useStableValue } from './useStableValue';

export interface SearchOriginResult {
  status: 'locating' | 'needsPlace' | 'ready';
  /** The chosen place, or else the device's rounded position. Stable enough for a query key. */
  origin: Coordinate | null;
  chosenPlace: LabelledCoordinate | null;
  devicePosition: Coordinate | null;
  choosePlace(place: LabelledCoordinate): void;
  /** Asks for permission if necessary. Resolves to whether the device is now followed. */
  followDevice(): Promise<boolean>;
}

/** Updates the device's position each time that the calling screen becomes visible. */
export function useSearchOrigin(): SearchOriginResult {
  const { permissions, crashReporter } = useServices();
  const { originStore, deviceStore, locateDevice } = useUserScope().searchOrigin;
  const { chosenPlace, deviceOrigin } = useStore(originStore);
  const { position, isUnavailable } = useStore(deviceStore);
  const confirm = useConfirmation();

  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) {
      locateDevice().catch(crashReporter.reportError);
    }
  }, [isVisible, locateDevice, crashReporter]);

  const choosePlace = useCallback(
    ({ label, lat, lng }: LabelledCoordinate) =>
      originStore.setState({ chosenPlace: { label, lat, lng } }),
    [originStore],
  );

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: 'Location is off',
      message: 'Turn on location for Pramble in Settings to see what’s near you.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function followDevice() {
    let { status } = await permissions.checkLocation();
    if (status === 'denied') {
      ({ status } = await permissions.requestForegroundLocation());
    } else if (status !== 'granted') {
      await offerSettings();
    }
    if (status === 'granted') {
      deviceStore.setState({ isUnavailable: false });
      originStore.setState({ chosenPlace: null });
      await locateDevice();
    }
    return status === 'granted';
  }

  const origin = useStableValue(
    chosenPlace ? { lat: chosenPlace.lat, lng: chosenPlace.lng } : deviceOrigin,
  );
  const statusWithoutOrigin = isUnavailable ? 'needsPlace' : 'locating';
  return {
    status: origin ? 'ready' : statusWithoutOrigin,
    origin,
    chosenPlace,
    devicePosition: position,
    choosePlace,
    followDevice,
  };
}

/** The current origin, for components that only rank or centre by it. Does not start the GPS. */
export function useKnownOrigin(): Coordinate | null {
  const { originStore } = useUserScope().searchOrigin;
  return useStore(originStore, ({ chosenPlace, deviceOrigin }) => chosenPlace ?? deviceOrigin);
}
