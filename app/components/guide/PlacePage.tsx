import type {Destination} from '@dive/domain/models/destination';
import type {WishList} from '@dive/domain/models/guideSearch';
import type {Site} from '@dive/domain/models/site';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {photoUrl} from '../../services/photoUrl';
import {useSetWishMutation, useWishListQuery} from '../../store/guide';
import {IconButton} from '../generic/IconButton';
import {Stack} from '../generic/Layout';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {Photo} from '../generic/Photo';
import {dataToShow, type Query} from '../generic/query';
import {QueryPending} from '../generic/QueryView';
import {useTitleOnFailure} from '../generic/screenTitle';
import {StaleBanner} from '../generic/StaleBanner';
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

/**
 * The page of a destination or a site. Its children are mounted, unseen, before
 * the place arrives, so that their requests share its round trip.
 */
export function PlacePage<Place extends Destination | Site>({
  query,
  children,
}: {
  query: Query<Place>;
  children: (place: Place | undefined) => ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const wishList = useWishListQuery();
  const place = dataToShow(query);
  const failedTitle = useTitleOnFailure(query);
  return (
    <Page
      title={place?.name ?? failedTitle}
      action={place && <WishButton place={place} list={wishList} />}
      banner={<StaleBanner query={query} />}
      onRefresh={query.refetch}>
      {!place && <QueryPending query={query} />}
      {place && place.status !== 'published' && (
        <Notice boxed icon="eyeOff">
          {t(`guide.hidden.${place.status}`)}
        </Notice>
      )}
      {place?.photoId && (
        <Photo
          url={photoUrl(place.photoId)}
          label={place.name}
          credit={place.photoCredit}
        />
      )}
      <Stack gap="m" style={!place && styles.unseen}>
        {children(place)}
      </Stack>
      {place && <AboutEntry place={place} />}
    </Page>
  );
}

const styles = StyleSheet.create({unseen: {display: 'none'}});
