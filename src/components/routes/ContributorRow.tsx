import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../api/types';
import { PersonRow } from '../people/PersonRow';

const FORMER_MEMBER = { id: '', displayName: 'Former member', avatarUrl: null };

interface ContributorRowProps {
  /** Null once the account has been deleted. */
  contributor: Schemas['UserSummary'] | null;
  description: string;
  accessory?: ReactNode;
}

/** The publisher of a route or the author of a review. */
export function ContributorRow({ contributor, ...rowProps }: ContributorRowProps): ReactElement {
  return (
    <PersonRow
      {...rowProps}
      person={contributor ?? FORMER_MEMBER}
      opensProfile={contributor !== null}
    />
  );
}
