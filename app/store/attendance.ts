import type {
  AttendanceRequest,
  Manifest,
} from '@dive/domain/models/bookingConsole';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {request} from '../services/apiClient';
import {recheckOnline} from '../services/connectivity';
import {addAccountWork} from './accountWork';
import {manifestsApi} from './manifests';
import {
  addSlice,
  addStoredEntries,
  type AppThunk,
  type RootState,
} from './slices';

/** A check-in or no-show that the server does not have yet. */
export interface Mark extends AttendanceRequest {
  bookingId: string;
  sessionId: string;
  name: string;
  /** The seat is gone, so this is kept only to say so. */
  refused?: boolean;
}

const SEAT_GONE = ['STATUS', 'INVALID', 'NOT_FOUND'];

/** A first meeting's key has no number, like the marks stored before there were others. */
export const markKey = ({bookingId, seat, meeting}: Mark): string =>
  `${bookingId}.${seat}${meeting && meeting > 1 ? `.${meeting}` : ''}`;

const marksSlice = createSlice({
  name: 'attendance',
  initialState: {} as Record<string, Mark>,
  reducers: {
    markKept(marks, {payload: mark}: PayloadAction<Mark>) {
      marks[markKey(mark)] = mark;
    },
    markForgotten(marks, {payload: mark}: PayloadAction<Mark>) {
      delete marks[markKey(mark)];
    },
  },
});
const {markKept} = marksSlice.actions;
export const {markForgotten} = marksSlice.actions;
export const selectMarks = addStoredEntries(marksSlice);

interface Sending {
  mark?: Mark;
  /** The last try got no answer. */
  stalled?: boolean;
}

const sendingSlice = createSlice({
  name: 'attendanceSending',
  initialState: {} as Sending,
  reducers: {
    sendingChanged: (state, {payload}: PayloadAction<Sending>) => ({
      ...state,
      ...payload,
    }),
  },
});
const {sendingChanged} = sendingSlice.actions;
const selectSending = addSlice(sendingSlice);

export const selectIsStalled = (state: RootState): boolean =>
  selectSending(state).stalled ?? false;

const unsent = (marks: Record<string, Mark>): Mark[] =>
  Object.values(marks).filter(({refused}) => !refused);

/** One at a time, so that a seat's last mark is the one that stands. */
export const sendMarks: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
) => {
  const [mark] = unsent(selectMarks(getState()));
  if (!mark || selectSending(getState()).mark) {
    return;
  }
  const {bookingId, seat, meeting, attendance} = mark;
  dispatch(sendingChanged({mark}));
  const {data, error} = await request<Manifest>({
    url: `/bookings/${bookingId}/attendance`,
    method: 'PUT',
    body: {seat, meeting, attendance},
  });
  // Switching account disowns the request.
  if (selectSending(getState()).mark !== mark) {
    return;
  }
  if (error && !SEAT_GONE.includes(error.code)) {
    dispatch(sendingChanged({mark: undefined, stalled: true}));
    return recheckOnline();
  }
  if (data) {
    const {upsertQueryData} = manifestsApi.util;
    await dispatch(upsertQueryData('manifest', data.session.id, data));
  } else {
    dispatch(manifestsApi.util.invalidateTags(['Booking']));
  }
  const latest = selectMarks(getState())[markKey(mark)];
  if (latest?.attendance === attendance) {
    dispatch(data ? markForgotten(mark) : markKept({...mark, refused: true}));
  }
  dispatch(sendingChanged({mark: undefined, stalled: false}));
  await dispatch(sendMarks);
};

/** Saves it on the device first, since a boat has no signal. */
export function markAttendance(mark: Mark): AppThunk {
  return dispatch => {
    dispatch(markKept(mark));
    dispatch(sendMarks);
  };
}

addAccountWork({
  sync: sendMarks,
  countUnsynced: state => unsent(selectMarks(state)).length,
});
