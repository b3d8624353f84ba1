import type {Destination} from '@dive/domain/models/destination';
import type {WishList} from '@dive/domain/models/guideSearch';
import type {Site} from '@dive/domain/models/site';
import type {ReactElement, ReactNode} from 'react';
import {photoUrl} from '../../services/photoUrl';
import {useSetWishMutation, useWishListQuery} from '../../store/guide';
import {useTranslation} from '../../translation/useTranslation';
import {IconButton} from '../generic/IconButton';
import {Notice} from '../generic/Notice';
import {Photo} from '../generic/Photo';
import type {Query} from '../generic/query';
import {QueryPage} from '../generic/QueryPage';
import {useErrorText} from '../generic/useErrorText';
import {useToast} from '../generic/useToast';
import {AboutEntry} from './PlaceParts';

function WishButton({
  place: {id, name},
  list: {data, isFetching},
}: {
  place: Destination | Site;
  list: Query<WishList>;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const [setWish, saving] = useSetWishMutation();
  const saved = [...(data?.destinations ?? []), ...(data?.sites ?? [])];
  const onItsWay = saving.isLoading || (saving.isSuccess && isFetching);
  const wished = onItsWay
    ? saving.originalArgs?.wished
    : saved.some(place => place.id === id);

  async function toggle(): Promise<void> {
    const {error} = await setWish({id, wished: !wished});
    if (error) {
      toast(errorText(error));
    }
  }

  return (
    <IconButton
      icon="heart"
      filled={wished}
      label={t(wished ? 'savedPlaces.unwish' : 'savedPlaces.wish', {name})}
      onPress={toggle}
    />
  );
}

/** The page of a destination or a site. Its children are mounted before the place arrives. */
export function PlacePage<Place extends Destination | Site>({
  query,
  children,
}: {
  query: Query<Place>;
  children: (place: Place | undefined) => ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const wishList = useWishListQuery();
  return (
    <QueryPage
      query={query}
      title={place => place.name}
      action={place => <WishButton place={place} list={wishList} />}
      alongside={place => (
        <>
          {children(place)}
          {place && <AboutEntry place={place} />}
        </>
      )}>
      {place => (
        <>
          {place.status !== 'published' && (
            <Notice boxed icon="eyeOff">
              {t(`guide.hidden.${place.status}`)}
            </Notice>
          )}
          {place.photoId && (
            <Photo
              url={photoUrl(place.photoId)}
              label={place.name}
              credit={place.photoCredit}
            />
          )}
        </>
      )}
    </QueryPage>
  );
}
