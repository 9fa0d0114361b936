import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFavouriteToggle } from '../../api/favourites';
import type { RouteSummary } from '../../api/routes';
import { HeartIcon } from '../common/HeartIcon';
import { IconButton } from '../common/IconButton';

interface FavouriteButtonProps {
  route: Pick<RouteSummary, 'id' | 'isFavourite'>;
  variant?: 'plain' | 'floating';
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({
  route: { id, isFavourite },
  variant = 'floating',
  style,
}: FavouriteButtonProps): ReactElement {
  const setFavourite = useFavouriteToggle(id);
  return (
    <IconButton
      variant={variant}
      icon={<HeartIcon key={id} isFilled={isFavourite} />}
      label={isFavourite ? 'Remove from favourites' : 'Save to favourites'}
      onPress={() => setFavourite(!isFavourite)}
      style={style}
    />
  );
}
