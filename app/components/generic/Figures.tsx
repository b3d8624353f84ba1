import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

export interface Figure {
  label: string;
  value: string | number | null | undefined;
}

export function Figures({items}: {items: readonly Figure[]}): ReactElement {
  return (
    <View style={styles.figures}>
      {items.map(({label, value}) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="figure">{value ?? '–'}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginRight: -10,
  },
  figure: {flexGrow: 1, minWidth: 64, maxWidth: '100%', paddingRight: 10},
});
