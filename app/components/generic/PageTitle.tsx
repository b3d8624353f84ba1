import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {heading} from './aria';
import {Row} from './Layout';
import {Text} from './Text';

export function PageTitle({
  action,
  children,
}: {
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Row spread>
      <Text variant="title" {...heading(1)}>
        {children}
      </Text>
      {action ? (
        <Row gap="none" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {marginVertical: -6, maxWidth: '55%'},
});
