import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import { importGpx } from '../../gpx/importGpx';
import { enqueueWalk } from '../../offline/walkUpload';
import { computeWalkStatistics } from '../../recording/walkStatistics';
import { createId } from '../../utils/createId';
import { buildWalkTrack, UNSET_ATTRIBUTES } from '../../utils/walkContent';

/** Picks a file and queues it as a private walk. The result is its ID, or null when cancelled. */
export function useGpxImport(): UseMutationResult<string | null, Error, void> {
  const { clock, documentPicker } = useServices();
  const { uploadQueue } = useUserScope();
  return useMutation({
    async mutationFn() {
      const file = await documentPicker.pickDocument();
      if (!file) {
        return null;
      }
      const { title, note, segments } = await importGpx(file);
      const track = buildWalkTrack(segments, computeWalkStatistics(segments), clock.getTimeMs());
      const walk = { ...UNSET_ATTRIBUTES, ...track, id: createId(), title, note, routeId: null };
      await enqueueWalk(uploadQueue, { walk, isEdit: false }, []);
      return walk.id;
    },
  });
}
