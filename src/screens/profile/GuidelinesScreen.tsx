import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/common/Screen';
import { TopicList, type Topic } from '../../components/profile/TopicList';

const TOPICS: Topic[] = [
  {
    icon: 'hand-heart-outline',
    title: 'Be kind',
    text: 'Everyone here is doing their best on little sleep. No bullying, hate, harassment or explicit content.',
  },
  {
    icon: 'human-male-child',
    title: 'Look after children',
    text: 'Only share photos of other people’s children with their say-so, and leave out school names and addresses.',
  },
  {
    icon: 'baby-carriage',
    title: 'Tell it as it is',
    text: 'Someone will set out with a pushchair on your word. Mention the steps, the stiles and the mud.',
  },
  {
    icon: 'account-group-outline',
    title: 'Meet in public',
    text: 'Start events somewhere open, like a park gate or a café. Never at your home.',
  },
  {
    icon: 'bullhorn-outline',
    title: 'No selling',
    text: 'Pramble is for walks, not adverts or spam.',
  },
  {
    icon: 'flag-outline',
    title: 'Speak up',
    text: 'Report anything that worries you, and block anyone you’d rather not see. Moderators hide content and accounts that break these guidelines.',
  },
];

export function GuidelinesScreen(): ReactElement {
  return (
    <ScrollScreen title="Guidelines">
      <TopicList topics={TOPICS} />
    </ScrollScreen>
  );
}
