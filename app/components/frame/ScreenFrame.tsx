import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {themedStyles} from '../../stylesheets/theme';
import {Banner} from '../generic/Banner';
import {ErrorBoundary} from '../generic/ErrorBoundary';
import {type DeclaredScreen, useGo} from '../navigation';
import {DeadEnd} from './DeadEnd';
import {Header} from './Header';

const NO_PARAMS = {};

interface Props {
  screen: DeclaredScreen;
  params: object | undefined;
}

/** What every screen gets: the header, its role check and an error boundary. */
export function ScreenFrame({screen, params = NO_PARAMS}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const role = useAppSelector(state => state.session.user?.role ?? 'signedOut');
  const unsaved = useAppSelector(state => state.session.unsaved);
  // A browser would let the keyboard reach a covered tab. Phones detach it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const content = useMemo(
    () => <screen.Content params={params} />,
    [screen, params],
  );
  return (
    <View style={[styles.frame, isHidden && styles.hidden]}>
      {screen.name !== 'SignIn' && <Header screen={screen} />}
      <View role="main" style={styles.frame}>
        {unsaved && <Banner tone="danger">{t('problem.notSaved')}</Banner>}
        <ErrorBoundary onReset={go.back}>
          {screen.access && screen.access !== role ? (
            <DeadEnd reason="forbidden" />
          ) : (
            content
          )}
        </ErrorBoundary>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.page},
  hidden: {display: 'none'},
}));
