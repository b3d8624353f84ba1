import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../stylesheets/theme';
import {loadingPage} from '../navigation';
import {Header} from './Header';

/** What any screen looks like while it loads, built before it is needed. */
function PlainStandbyPage({back}: {back: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Header back={back} />
      <View role="main" style={styles.page}>
        {loadingPage}
      </View>
    </>
  );
}

export const StandbyPage = memo(PlainStandbyPage);

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
