import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../stylesheets/metrics';
import {useTranslation} from '../../translation/useTranslation';
import {heading} from './aria';
import {Button} from './Button';
import {Columns} from './Layout';
import {ModalFrame} from './ModalFrame';
import {Text} from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}: Question & {onAnswer: (confirmed: boolean) => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ModalFrame centred label={title} onClose={() => onAnswer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.dialog}>
        <Text variant="section" {...heading(2)}>
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
        <Columns>
          <Button
            kind="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Columns>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({dialog: {padding: space.l, gap: space.m}});
