import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from './Layout';
import {Text} from './Text';

export interface Figure {
  label: string;
  value: string | number | null | undefined;
}

export function Figures({items}: {items: readonly Figure[]}): ReactElement {
  return (
    <Row wrap align="start" gap="none" style={styles.figures}>
      {items.map(({label, value}) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="figure">{value ?? '–'}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {rowGap: 8},
  figure: {minWidth: '25%', maxWidth: '100%', paddingRight: 12},
});
