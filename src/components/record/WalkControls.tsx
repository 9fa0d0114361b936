import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../context/UserScopeContext';
import { useRecorderState } from '../../hooks/recording/useRecorder';
import { isLongEnoughToSave, MIN_WALK_DISTANCE_M } from '../../recording/walkStatistics';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/overlays/useConfirmation';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useRecordingActions } from './useRecordingActions';

/** The buttons of a walk that is recording, paused or finished. */
export function WalkControls(): ReactElement {
  const { recorder } = useUserScope();
  const { status, finishedWalk } = useRecorderState(state => state);
  const { resumeWalk, finishWalk } = useRecordingActions();
  const requestConfirmation = useConfirmation();

  async function confirmFinish() {
    const isConfirmed = await requestConfirmation({
      title: 'Finish this walk?',
      message: isLongEnoughToSave(recorder.liveStore.getState())
        ? 'Next you can name it, add photos and save it.'
        : `Walks under ${MIN_WALK_DISTANCE_M} metres are too short to save.`,
      confirmLabel: 'Finish walk',
      cancelLabel: 'Keep walking',
    });
    if (isConfirmed) {
      finishWalk();
    }
  }

  if (finishedWalk && !isLongEnoughToSave(finishedWalk.statistics)) {
    return (
      <Column gap="md">
        <Text color="textMuted" isCentered>
          Under {MIN_WALK_DISTANCE_M} metres is too short to save.
        </Text>
        <Button
          label="Discard"
          icon="trash-can-outline"
          variant="secondary"
          size="large"
          onPress={recorder.clear}
        />
      </Column>
    );
  }
  if (finishedWalk) {
    return <Button label="Save this walk" icon="check" size="large" onPress={finishWalk} />;
  }
  const toggle =
    status === 'paused'
      ? ({ label: 'Resume', icon: 'play', onPress: resumeWalk } as const)
      : ({ label: 'Pause', icon: 'pause', onPress: recorder.pause } as const);
  return (
    <Row isWrapping>
      <Button {...toggle} size="large" style={styles.button} />
      <Button
        label="Finish"
        icon="flag-checkered"
        variant="secondary"
        size="large"
        onPress={confirmFinish}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
