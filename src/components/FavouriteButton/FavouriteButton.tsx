import type { ComponentProps, ReactElement } from 'react';
import { useFavourite } from '../../hooks/useFavourite';
import type { TrickReference } from '../../types/trick';
import { StarButton } from '../ui/StarButton/StarButton';

interface FavouriteButtonProps extends Pick<
  ComponentProps<typeof StarButton>,
  'trickName' | 'variant'
> {
  reference: TrickReference;
}

/** A star that shows and toggles whether a trick is a favourite. */
export function FavouriteButton({ reference, ...starProps }: FavouriteButtonProps): ReactElement {
  const { isFavourite, toggleFavourite } = useFavourite(reference);
  return <StarButton {...starProps} isStarred={isFavourite} onPress={toggleFavourite} />;
}
