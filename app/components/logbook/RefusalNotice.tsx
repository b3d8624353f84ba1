import type {SyncError} from '@dive/domain/rules/logbook/device';
import type {ReactElement} from 'react';
import {Notice} from '../generic/Notice';
import {issuesOf, useErrorText, useTranslateKey} from '../generic/useErrorText';

/** Why the server did not accept a dive, without the API's field names. */
export function RefusalNotice({refusal}: {refusal: SyncError}): ReactElement {
  const errorText = useErrorText();
  const translate = useTranslateKey();
  const reasons = issuesOf(refusal).map(({message}) =>
    translate(`validation.${message}`, message),
  );
  return (
    <Notice tone="danger" boxed>
      {reasons.join(' ') || errorText(refusal)}
    </Notice>
  );
}
