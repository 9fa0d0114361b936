import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccountDeletion } from '../../api/accountDeletion';
import { SubmitButton } from '../../components/common/forms/SubmitButton';
import { useConfirmation } from '../../components/common/overlays/useConfirmation';
import { ScrollScreen } from '../../components/common/Screen';
import { TopicList, type Topic } from '../../components/profile/TopicList';
import { useToast } from '../../context/ToastContext';

const TOPICS: Topic[] = [
  {
    icon: 'trash-can-outline',
    title: 'What goes',
    text: 'Your profile, walks, photos, posts, comments, likes and follows disappear straight away, and are erased within 30 days. So is anything not yet uploaded from this phone.',
  },
  {
    icon: 'calendar-remove-outline',
    title: 'Your events',
    text: 'Events you’re hosting are cancelled, and we tell everyone who was going.',
  },
  {
    icon: 'map-marker-path',
    title: 'What stays',
    text: 'Your routes and reviews keep helping other parents as “Former member”, without your name or photos. You can remove them first if you’d rather.',
  },
];

export function DeleteAccountScreen(): ReactElement {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useAccountDeletion(),
    onSuccess: () => showToast('Your account has been deleted.'),
  });

  async function submitForm() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return (
    <ScrollScreen
      title="Delete account"
      footer={
        <SubmitButton
          label="Delete my account and data"
          variant="danger"
          submission={{ submitForm, isSubmitting: isPending, error }}
        />
      }
    >
      <TopicList topics={TOPICS} />
    </ScrollScreen>
  );
}
