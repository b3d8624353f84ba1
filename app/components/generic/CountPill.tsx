import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../services/format/useFormat';
import {space} from '../../stylesheets/metrics';
import {themedStyles} from '../../stylesheets/theme';
import {Text} from './Text';

export function CountPill({count}: {count: number}): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Text bold tone="onSky">
        {useFormat().number(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: space.s,
    borderRadius: 20,
    backgroundColor: colors.sky,
  },
}));
