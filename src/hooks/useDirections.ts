import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { Coordinate } from '../utils/geometry';

/** Returns a function that opens directions in the phone's own maps app. */
export function useDirections(): (destination: Coordinate, label: string) => void {
  const { links } = useServices();
  const showToast = useToast();
  return (destination, label) => {
    links
      .openDirections(destination, label)
      .catch(() => showToast('We couldn’t find a maps app on this phone.'));
  };
}
