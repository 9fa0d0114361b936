import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CroppedWalk } from '../../hooks/walks/useCroppedWalk';
import { spacing } from '../../styles/tokens';
import type { Track } from '../../utils/geometry';
import { Button } from '../common/Button';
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
    <Column gap="lg">
      <WalkMapPanel track={crop.segments} guideTrack={recordedTrack}>
        <Button
          label={isCropping ? 'Undo crop' : 'Crop'}
          icon={isCropping ? 'undo' : 'content-cut'}
          variant="inverse"
          size="small"
          onPress={toggleCropping}
          style={styles.cropButton}
        />
      </WalkMapPanel>
      <WalkStatisticsRow walk={crop.track} />
      {isCropping && <CropControls {...crop} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cropButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
