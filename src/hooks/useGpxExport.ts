import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { type GpxPoint, writeGpx } from '../gpx/writeGpx';

/** Opens the share sheet with a GPX file. A route's track is already masked when it arrives. */
export function useGpxExport(): (name: string, segments: GpxPoint[][]) => Promise<void> {
  const { share, crashReporter } = useServices();
  const showToast = useToast();
  return useCallback(
    async (name, segments) => {
      try {
        const content = writeGpx(name, segments);
        await share.shareTextFile({
          name: `${name}.gpx`,
          mimeType: 'application/gpx+xml',
          content,
        });
      } catch (error) {
        crashReporter.reportError(error);
        showToast('The GPX file couldn’t be shared. Please try again.');
      }
    },
    [share, crashReporter, showToast],
  );
}
