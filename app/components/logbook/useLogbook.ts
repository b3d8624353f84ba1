import type {ShownDive} from '@dive/domain/rules/logbook/device';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector, useOnline} from '../../store/hooks';
import {selectDives, selectSync, syncLogbook} from '../../store/logbook';
import {selectCopy} from '../../store/logbookStorage';
import type {Query} from '../generic/query';

const RETRY_MS = 20_000;
const OFFLINE = {code: 'NETWORK'};

/** The dives on this device, which sync when the screen opens. */
export function useLogbook(): Query<ShownDive[]> {
  const dispatch = useAppDispatch();
  const dives = useAppSelector(selectDives);
  const isKnown = useAppSelector(state => selectCopy(state).revision !== null);
  const error = useAppSelector(state => selectSync(state).error);
  const online = useOnline();

  useEffect(() => {
    dispatch(syncLogbook);
  }, [dispatch]);

  useEffect(() => {
    const timer = error && setTimeout(() => dispatch(syncLogbook), RETRY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, error]);

  const failure = online ? error : OFFLINE;
  // Before the first reply, an empty list would claim that there are no dives.
  const data = isKnown || dives.length > 0 ? dives : undefined;
  return {
    data,
    // Any other error would hide the dives that the device holds.
    error: failure && data ? OFFLINE : failure,
    refetch: () => dispatch(syncLogbook),
  };
}
