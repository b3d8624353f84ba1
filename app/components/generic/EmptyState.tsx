import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../stylesheets/metrics';
import {type Action, Button} from './Button';
import {Stack} from './Layout';
import {Text} from './Text';

export interface Emptiness {
  message: string;
  action?: Action;
}

export function EmptyState({
  message,
  action,
  urgent,
}: Emptiness & {urgent?: boolean}): ReactElement {
  return (
    <Stack gap="l" align="center" style={styles.empty}>
      <Text
        variant="large"
        tone="muted"
        center
        role={urgent ? 'alert' : undefined}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {paddingVertical: 32, paddingHorizontal: space.m},
});
