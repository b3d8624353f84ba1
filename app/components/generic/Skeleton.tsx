import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, space} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Shimmer} from './Shimmer';

function PlainSkeleton({rows = 5}: {rows?: number}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Shimmer>
        <View>
          {Array.from({length: rows}, (_, row) => (
            <View key={row} style={styles.row}>
              <View style={styles.thumb} />
              <View style={styles.lines}>
                <View style={styles.long} />
                <View style={styles.short} />
              </View>
            </View>
          ))}
        </View>
      </Shimmer>
    </View>
  );
}

export const Skeleton = memo(PlainSkeleton);

const useStyles = themedStyles(colors => {
  const shape = {borderRadius: RADIUS, backgroundColor: colors.panel};
  return {
    row: {flexDirection: 'row', gap: space.m, paddingVertical: space.s},
    thumb: {...shape, width: 85, height: 60},
    lines: {flex: 1, gap: space.s, paddingTop: space.xs},
    long: {...shape, width: '85%', height: 18},
    short: {...shape, width: '50%', height: 14},
  };
});
