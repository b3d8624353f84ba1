import type {SitePage} from '@dive/domain/models/site';
import {usualRouteDepth} from '@dive/domain/rules/siteFit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../services/format/useFormat';
import {useSitePage} from '../../store/guideOffline';
import {ConditionsPanel} from '../conditions';
import {Facts} from '../generic/Facts';
import {Stack} from '../generic/Layout';
import {Notice} from '../generic/Notice';
import {QueryPage} from '../generic/QueryPage';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {type ScreenProps, useGo} from '../navigation';
import {PackagesHere} from '../packages';
import {AnimalChips} from './AnimalChips';
import {GearDelivery} from './Centres';
import {DepthDrawing} from './DepthDrawing';
import {PartyCheck} from './PartyCheck';
import {
  AboutEntry,
  BestMonths,
  CheckedNotice,
  PlaceHeading,
  WishButton,
} from './PlaceParts';
import {SiteRow} from './PlaceRows';
import {SiteReports} from './SiteReports';
import {SiteSwipe} from './SiteSwipe';
import {capitalised, monthRanges} from './wording';

interface Props {
  site: SitePage;
}

function SiteFacts({site}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const routeM = usualRouteDepth(site);
  return (
    <Facts
      columns={2}
      items={[
        {
          label: t('guide.destination'),
          value: site.destinationName,
          onPress: () => go.push('Destination', {id: site.destinationId}),
        },
        {
          label: t('site.difficulty'),
          value: t(`difficulties.${site.difficulty}`),
        },
        site.kind && {
          label: t('site.kind'),
          value: t(`siteKinds.${site.kind}`),
        },
        site.entry && {
          label: t('site.entry'),
          value: t(`siteEntries.${site.entry}`),
        },
        {
          label: t('site.depth'),
          value: format.depthRange(site.minDepthM, site.maxDepthM),
        },
        routeM !== site.maxDepthM && {
          label: t('site.usualRoute'),
          value: routeM !== null && t('site.to', {depth: format.depth(routeM)}),
        },
        {label: t('site.seabed'), value: format.depth(site.seabedDepthM)},
      ]}
    />
  );
}

function MarineLife({site}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('site.marineLife')}>
      <AnimalChips animals={site.animals} />
      <Facts
        items={site.seasons.map(({animal, months}) => ({
          label: capitalised(animal),
          value: monthRanges(months, format),
        }))}
      />
    </Section>
  );
}

function NearbySites({site}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('site.nearby')}>
      <Stack gap="none">
        {site.nearby.map(other => (
          <SiteRow
            key={other.id}
            site={other}
            // Positions are rounded to about a kilometre.
            place={
              other.distanceKm < 1.5
                ? t('site.closeBy')
                : format.distance(Math.round(other.distanceKm))
            }
          />
        ))}
      </Stack>
    </Section>
  );
}

function SiteDetails({site}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <PlaceHeading place={site} />
      <SiteSwipe site={site}>
        <SiteFacts site={site} />
        <DepthDrawing site={site} />
      </SiteSwipe>
      {site.description ? <Text>{site.description}</Text> : null}
      {site.depthNote ? <Text tone="muted">{site.depthNote}</Text> : null}
      <PartyCheck site={site} />
      {site.hazards.length > 0 && (
        <Section title={t('site.hazards')}>
          {site.hazards.map((hazard, at) => (
            <Notice key={at} tone="warning">
              {hazard.text}
            </Notice>
          ))}
        </Section>
      )}
      <CheckedNotice place={site} />
      {site.animals.length > 0 && <MarineLife site={site} />}
      <PackagesHere site={site.id} />
      <BestMonths place={site} />
      {site.typicalConditions ? (
        <Section title={t('site.typicalConditions')}>
          <Text>{site.typicalConditions}</Text>
        </Section>
      ) : null}
      <ConditionsPanel siteId={site.id} />
      <GearDelivery site={site} />
      <SiteReports site={site} />
      {site.nearby.length > 0 && <NearbySites site={site} />}
      <AboutEntry place={site} />
    </>
  );
}

function SiteOf({id}: {id: string}): ReactElement {
  return (
    <QueryPage
      query={useSitePage(id)}
      title={site => site.name}
      action={site => <WishButton place={site} />}>
      {site => <SiteDetails site={site} />}
    </QueryPage>
  );
}

export function SiteScreen({params}: ScreenProps<'Site'>): ReactElement {
  return <SiteOf key={params.id} id={params.id} />;
}
