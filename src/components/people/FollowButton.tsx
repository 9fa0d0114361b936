import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { peopleKeys, writeFollow, type Person } from '../../api/people';
import { postKeys } from '../../api/postCache';
import { useApi } from '../../context/UserScopeContext';
import { useOptimisticToggle } from '../../hooks/useOptimisticToggle';
import { Button, type ButtonProps } from '../common/Button';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  person: Person;
}

export function FollowButton({ person, ...buttonProps }: FollowButtonProps): ReactElement {
  const { id, displayName, isFollowed } = person;
  const api = useApi();
  const queryClient = useQueryClient();
  const setFollowed = useOptimisticToggle({
    key: `follow/${id}`,
    writeCache: isOn => writeFollow(queryClient, id, isOn),
    sendRequest: isOn =>
      isOn
        ? api.post('/follows', { body: { followeeId: id } })
        : api.delete('/follows/{id}', { path: { id } }),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: postKeys.following });
      void queryClient.invalidateQueries({ queryKey: peopleKeys.profiles });
      // An open list keeps its rows, so that a slip of the thumb can be undone.
      void queryClient.invalidateQueries({ queryKey: peopleKeys.lists, refetchType: 'none' });
    },
  });
  const label = isFollowed ? 'Unfollow' : 'Follow';
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibleName={`${label} ${displayName}`}
      variant={isFollowed ? 'secondary' : 'primary'}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}
