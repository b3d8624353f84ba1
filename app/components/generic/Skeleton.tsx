import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTranslation} from '../../translation/useTranslation';
import {SkeletonRows} from './SkeletonRows';

function PlainSkeleton({rows = 5}: {rows?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonRows rows={rows} />
    </View>
  );
}

export const Skeleton = memo(PlainSkeleton);
