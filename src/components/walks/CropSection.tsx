import { useState, type ReactElement } from 'react';
import type { CroppedWalk } from '../../hooks/walks/useCroppedWalk';
import type { Track } from '../../utils/geometry';
import { Button } from '../common/Button';
import { FadeIn } from '../common/FadeIn';
import { Column } from '../common/Stack';
import { CropControls } from './CropControls';
import { WalkMapPanel } from './WalkMapPanel';
import { WalkStatisticsRow } from './WalkStatisticsRow';

interface CropSectionProps {
  recordedTrack: Track;
  crop: CroppedWalk;
}

/** The map and statistics of a finished walk, which follow the crop handles. */
export function CropSection({ recordedTrack, crop }: CropSectionProps): ReactElement {
  const [isCropping, setIsCropping] = useState(false);

  function toggleCropping() {
    crop.setRange({ startIndex: 0, endIndex: crop.points.length - 1 });
    setIsCropping(!isCropping);
  }

  return (
    <Column gap="md">
      <WalkMapPanel track={crop.segments} guideTrack={recordedTrack} />
      <WalkStatisticsRow walk={crop.track} />
      {isCropping && (
        <FadeIn>
          <CropControls {...crop} />
        </FadeIn>
      )}
      <Button
        label={isCropping ? 'Undo crop' : 'Crop the start or end'}
        icon={isCropping ? 'undo' : 'content-cut'}
        variant="secondary"
        size="small"
        onPress={toggleCropping}
      />
    </Column>
  );
}
