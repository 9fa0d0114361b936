import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/common/Screen';
import { TopicList, type Topic } from '../../components/profile/TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'lock-outline',
    title: 'Walks start private',
    text: 'Nobody sees a walk until you publish or post it. Your notes are never shared, and you choose the photos.',
  },
  {
    icon: 'shield-home-outline',
    title: 'Your door stays hidden',
    text: 'Other parents don’t see the start or end of a walk, unless you mark it as a public spot on a route. Add your home location to hide everything near it too.',
  },
  {
    icon: 'image-outline',
    title: 'Photos carry no location',
    text: 'We remove the place, time and camera details from every photo.',
  },
  {
    icon: 'crosshairs-gps',
    title: 'Location, only when needed',
    text: 'We use it to show what’s nearby and to record a walk you’ve started. Maps and search come from our own server.',
  },
  {
    icon: 'account-outline',
    title: 'What other parents see',
    text: 'Your display name, photo and bio, who you follow, what you share, and which events you’re going to. Never your email.',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    text: 'If the app crashes, a technical report may go to Sentry so we can fix it. It has no location or email in it.',
  },
  {
    icon: 'trash-can-outline',
    title: 'Leave whenever you like',
    text: 'Delete your account and data from your Profile. Routes and reviews stay as “Former member”.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title="Your privacy">
      <TopicList topics={TOPICS} />
    </ScrollScreen>
  );
}
