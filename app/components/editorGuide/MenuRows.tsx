import type {ReactElement} from 'react';
import {useGuideQueueCountQuery} from '../../store/guideEditing';
import {useTranslation} from '../../translation/useTranslation';
import {MenuRow} from '../generic/MenuRow';
import {useGo, useOnReturn} from '../navigation';

export function GuideQueueRow(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {data, refetch} = useGuideQueueCountQuery();
  useOnReturn(refetch);
  return (
    <MenuRow
      icon="flag"
      label={t('guideQueue.title')}
      count={data?.waiting || undefined}
      onPress={() => go.to('EditorGuideQueue')}
    />
  );
}

export function GuideMenu(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <>
      <MenuRow
        icon="compass"
        label={t('guideEditor.destinations.title')}
        onPress={() => go.to('EditorPlaces', {list: 'destinations'})}
      />
      <MenuRow
        icon="pin"
        label={t('guideEditor.sites.title')}
        onPress={() => go.to('EditorPlaces', {list: 'sites'})}
      />
      <MenuRow
        icon="file"
        label={t('siteSheet.title')}
        onPress={() => go.to('EditorSiteSheet')}
      />
    </>
  );
}
