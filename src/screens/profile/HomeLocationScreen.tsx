import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useProfileUpdate } from '../../api/currentUser';
import { Button } from '../../components/common/Button';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useConfirmation } from '../../components/common/overlays/useConfirmation';
import { useDiscardGuard } from '../../components/common/overlays/useDiscardGuard';
import { ScrollScreen } from '../../components/common/Screen';
import { PlaceField } from '../../components/places/PlaceField';
import { TopicList, type Topic } from '../../components/profile/TopicList';
import { useToast } from '../../context/ToastContext';
import { useCurrentUser } from '../../context/UserScopeContext';
import type { ScreenProps } from '../../navigation/parameters';
import type { LabelledCoordinate } from '../../runtime/searchOrigin';

const TOPICS: Topic[] = [
  {
    icon: 'shield-home-outline',
    title: 'Hide walks that pass your door',
    text: 'We already hide where your walks start and end. Add your home and we also hide any part that comes near it, on everything you’ve shared.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Only you can see it',
    text: 'It’s never shown to other parents.',
  },
];

export function HomeLocationScreen({ navigation }: ScreenProps<'HomeLocation'>): ReactElement {
  const { homeLat, homeLng } = useCurrentUser();
  const updateProfile = useProfileUpdate();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [chosenHome, setChosenHome] = useState<LabelledCoordinate | null>(null);
  const disableDiscardGuard = useDiscardGuard(chosenHome !== null);
  const savedHome =
    homeLat === null || homeLng === null
      ? null
      : { label: 'Your home', lat: homeLat, lng: homeLng };

  const { mutate, isPending, error } = useMutation({
    mutationFn: (home: LabelledCoordinate | null) =>
      updateProfile({ homeLat: home?.lat ?? null, homeLng: home?.lng ?? null }),
    onSuccess(_result, home) {
      showToast(home ? 'Your home is protected.' : 'Home location removed.');
      disableDiscardGuard();
      navigation.goBack();
    },
  });

  async function removeHome() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your home location?',
      message: 'Parts of your shared walks that pass your home may become visible.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(null);
    }
  }

  async function submitForm() {
    const isConfirmed =
      !savedHome ||
      (await requestConfirmation({
        title: 'Move your home location?',
        message: 'Parts of your shared walks that pass your previous home may become visible.',
        confirmLabel: 'Move',
      }));
    if (isConfirmed) {
      mutate(chosenHome);
    }
  }

  return (
    <ScrollScreen
      title="Home location"
      kind="modal"
      footer={
        <SubmitButton
          label="Save"
          isDisabled={chosenHome === null}
          submission={{ submitForm, isSubmitting: isPending, error }}
        />
      }
    >
      <TopicList topics={TOPICS} />
      <PlaceField
        label="Home"
        icon="home"
        value={chosenHome ?? savedHome}
        onChange={setChosenHome}
      />
      {savedHome && (
        <Button label="Remove home location" variant="dangerLink" onPress={removeHome} />
      )}
    </ScrollScreen>
  );
}
