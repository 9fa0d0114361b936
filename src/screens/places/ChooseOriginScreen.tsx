import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { PlacePrompt } from '../../components/places/PlacePrompt';
import type { ScreenProps } from '../../navigation/parameters';

export function ChooseOriginScreen({ navigation }: ScreenProps<'ChooseOrigin'>): ReactElement {
  return (
    <Screen title="Change location" kind="modal">
      <PlacePrompt isCompact onDone={navigation.goBack} />
    </Screen>
  );
}
