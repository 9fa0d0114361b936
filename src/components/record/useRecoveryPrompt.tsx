import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSheetHost } from '../../context/SheetHostContext';
import { useUserScope } from '../../context/UserScopeContext';
import { useRecorderState } from '../../hooks/recording/useRecorder';
import { isLongEnoughToSave } from '../../recording/walkStatistics';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useRecordingActions } from './useRecordingActions';
import { WalkFigures } from './WalkFigures';

/** Offers the walk that was restored at launch. Dismissing the sheet leaves it on the Record tab. */
export function useRecoveryPrompt(): void {
  const navigation = useNavigation();
  const { recorder } = useUserScope();
  const isRecoveryPending = useRecorderState(state => state.isRecoveryPending);
  const { resumeWalk, finishWalk } = useRecordingActions();
  const showSheet = useSheetHost();
  const isFocused = useIsFocused();

  const showPrompt = useEffectEvent(async () => {
    const { finishedWalk } = recorder.store.getState();
    const finishedChoice = isLongEnoughToSave(finishedWalk?.statistics)
      ? { label: 'Save this walk', run: finishWalk }
      : { label: 'Discard', run: recorder.clear };
    const choices = finishedWalk
      ? [finishedChoice]
      : [
          { label: 'Resume', run: resumeWalk },
          { label: 'Finish', run: finishWalk },
        ];

    const choiceIndex = await showSheet({
      title: 'We kept your walk',
      renderContent: selectChoice => (
        <Column gap="lg">
          <Text color="textMuted">
            Pramble closed before you {finishedWalk ? 'saved' : 'finished'} it.
          </Text>
          <WalkFigures />
          <Column gap="sm">
            {choices.map(({ label }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                onPress={() => selectChoice(index)}
              />
            ))}
          </Column>
        </Column>
      ),
    });
    recorder.dismissRecovery();
    if (choiceIndex !== null) {
      navigation.navigate('Tabs', { screen: 'Record' });
      await choices[choiceIndex]?.run();
    }
  });

  useEffect(() => {
    // A link that launched the app can cover the tabs, and a covered screen cannot show a sheet.
    if (isRecoveryPending && isFocused) {
      void showPrompt();
    }
  }, [isRecoveryPending, isFocused]);
}
