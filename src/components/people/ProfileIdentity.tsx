import type { ReactElement, ReactNode } from 'react';
import type { Person } from '../../api/people';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export const PROFILE_AVATAR_SIZE = 72;
/** A longer word would break in the middle at heading size on a 320 pt screen. */
const MAX_HEADING_WORD_LENGTH = 11;

interface ProfileIdentityProps {
  person: Pick<Person, 'displayName' | 'avatarUrl' | 'bio'>;
  /** Goes under the name. */
  children: ReactNode;
}

/** A profile's avatar, name and bio. */
export function ProfileIdentity({ person, children }: ProfileIdentityProps): ReactElement {
  const { displayName, avatarUrl, bio } = person;
  const hasLongWord = displayName
    .split(/[\s-]/)
    .some(word => word.length > MAX_HEADING_WORD_LENGTH);
  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar displayName={displayName} avatarUrl={avatarUrl} size={PROFILE_AVATAR_SIZE} />
        <Column isFlexible>
          <Text variant={hasLongWord ? 'subheading' : 'heading'} role="heading">
            {displayName}
          </Text>
          {children}
        </Column>
      </Row>
      {bio !== '' && <Text>{bio}</Text>}
    </Column>
  );
}
