import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {column, space, TOUCH_SIZE} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {useTranslation} from '../../translation/useTranslation';
import {Icon} from '../generic/Icon';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {TAB_NAMES, type TabName} from '../navigation';

const TABS = {
  Home: {icon: 'home', label: 'tabs.home'},
  Packages: {icon: 'boat', label: 'tabs.packages'},
  Gear: {icon: 'tank', label: 'tabs.gear'},
  Guide: {icon: 'compass', label: 'tabs.guide'},
  Trips: {icon: 'calendar', label: 'tabs.trips'},
} as const satisfies Record<TabName, unknown>;

/** Five labels share the width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.3;

interface Props {
  current: string | undefined;
  onChoose: (name: TabName) => void;
}

export function TabBar({current, onChoose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.row}>
        {TAB_NAMES.map(name => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === current}
            style={styles.tab}
            onPress={() => onChoose(name)}>
            <View style={[styles.pill, name === current && styles.currentPill]}>
              <Icon name={TABS[name].icon} tone="onSky" />
            </View>
            <Text
              variant="small"
              tone="onSky"
              bold
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(TABS[name].label)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {backgroundColor: colors.sky},
  row: {...column, flexDirection: 'row'},
  tab: {
    // A long label takes the room that short ones leave.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_SIZE,
    paddingVertical: 6,
  },
  pill: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: space.l,
    // Android drops the radius of a background that is added later.
    overflow: 'hidden',
  },
  currentPill: {backgroundColor: colors.white},
}));
