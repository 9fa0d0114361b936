import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserScopeContext';
import type { LocalPhoto } from '../../offline/uploadTypes';

export type PhotoSource = 'library' | 'camera';

interface PhotoImport {
  /** Resolves to the photos that reached private storage, and never rejects. */
  importPhotos(source: PhotoSource, maxCount: number): Promise<LocalPhoto[]>;
  isImporting: boolean;
  failure: { source: PhotoSource; message: string } | null;
}

const PICKER_MESSAGES = {
  library: 'Your photos couldn’t be opened.',
  camera: 'The camera couldn’t be opened. Check that Pramble may use it in Settings.',
};

export function usePhotoImport(): PhotoImport {
  const { photoPicker } = useServices();
  const { uploadQueue } = useUserScope();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<PhotoImport['failure']>(null);

  async function importPhotos(source: PhotoSource, maxCount: number) {
    setFailure(null);
    setIsImporting(true);
    const pickedPhotos = await photoPicker.pickPhotos(source, maxCount).catch(() => {
      setFailure({ source, message: PICKER_MESSAGES[source] });
      return [];
    });
    const importedPhotos: LocalPhoto[] = [];
    for (const photo of pickedPhotos) {
      try {
        importedPhotos.push(await uploadQueue.importPhoto(photo));
      } catch {
        setFailure({ source, message: 'A photo couldn’t be added. Is your phone’s storage full?' });
      }
    }
    setIsImporting(false);
    return importedPhotos;
  }

  return { importPhotos, isImporting, failure };
}
