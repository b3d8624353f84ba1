import type {
  Booking,
  BookingRequest,
  DropRequest,
  MoveRequest,
  PartyChange,
  WaitlistEntry,
} from '@dive/domain/models/booking';
import type {Page} from '@dive/domain/models/common';
import {afterHold} from './afterHold';
import {api} from './api';
import {type Cursor, paged} from './paging';
import type {AppDispatch, AppThunk} from './slices';

export const TRIP_LISTS = ['upcoming', 'past'] as const;
export type TripList = (typeof TRIP_LISTS)[number];

/** Of past trips, a full page stays readable offline without scrolling first. */
const TRIPS_PER_PAGE = 50;

/** Seats, gear and waitlists all follow a booking. */
export const BOOKING_EFFECTS = [
  'Booking',
  'GearItem',
  'GearOrder',
  'Inbox',
  'Package',
  'Waitlist',
] as const;

type About<Body> = Body & {id: string};

const changesBooking = {
  invalidatesTags: BOOKING_EFFECTS,
  async onQueryStarted(
    _request: unknown,
    call: {dispatch: AppDispatch; queryFulfilled: Promise<{data: Booking}>},
  ): Promise<void> {
    // A failed call is reported by its hook.
    const reply = await call.queryFulfilled.catch(() => null);
    if (reply) {
      call.dispatch(rememberBooking(reply.data));
    }
  },
};

export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    trips: build.infiniteQuery<Page<Booking>, TripList, Cursor>({
      ...paged((when: TripList) => ({
        url: '/bookings',
        params: {when, limit: TRIPS_PER_PAGE},
      })),
      providesTags: ['Booking'],
      extraOptions: {offline: true, keepWhole: when => when === 'upcoming'},
      async onQueryStarted(when, {dispatch, queryFulfilled}): Promise<void> {
        const reply = await queryFulfilled.catch(() => null);
        if (when === 'upcoming' && reply?.data.pages.at(-1)?.next) {
          dispatch(fetchLaterTrips);
        }
      },
    }),
    booking: build.query<Booking, string>({
      query: id => `/bookings/${encodeURIComponent(id)}`,
      providesTags: ['Booking'],
      extraOptions: {offline: true},
    }),
    book: build.mutation<Booking, BookingRequest>({
      query: body => ({
        url: '/bookings',
        method: 'POST',
        body,
        idempotent: true,
      }),
      onQueryStarted: afterHold(BOOKING_EFFECTS, rememberBooking),
    }),
    cancelTrip: build.mutation<Booking, string>({
      query: id => ({
        url: `/bookings/${id}/cancel`,
        method: 'POST',
        idempotent: true,
      }),
      ...changesBooking,
    }),
    dropDiver: build.mutation<Booking, About<DropRequest>>({
      query: ({id, ...body}) => ({
        url: `/bookings/${id}/drop`,
        method: 'POST',
        body,
        idempotent: true,
      }),
      ...changesBooking,
    }),
    moveTrip: build.mutation<Booking, About<MoveRequest>>({
      query: ({id, ...body}) => ({
        url: `/bookings/${id}/move`,
        method: 'POST',
        body,
        idempotent: true,
      }),
      ...changesBooking,
    }),
    nameSeats: build.mutation<Booking, About<PartyChange>>({
      query: ({id, ...body}) => ({
        url: `/bookings/${id}/party`,
        method: 'PUT',
        body,
      }),
      ...changesBooking,
    }),
    waitlist: build.query<{items: WaitlistEntry[]}, void>({
      query: () => '/waitlist',
      providesTags: ['Waitlist'],
      extraOptions: {offline: true},
    }),
    /** Waiting for no seats leaves the list. */
    waitFor: build.mutation<unknown, {sessionId: string; divers: number}>({
      query: ({sessionId, divers}) => ({
        url: `/sessions/${sessionId}/waitlist`,
        ...(divers > 0 ? {method: 'PUT', body: {divers}} : {method: 'DELETE'}),
      }),
      invalidatesTags: ['Package', 'Waitlist'],
    }),
  }),
});

/** Every trip to come must read offline, so each page asks for the next. */
const fetchLaterTrips: AppThunk = dispatch => {
  dispatch(
    bookingsApi.endpoints.trips.initiate('upcoming', {
      direction: 'forward',
      subscribe: false,
    }),
  );
};

/** Stores a reply at once, in case the signal is gone before the refresh. */
export function rememberBooking(booking: Booking): AppThunk {
  return dispatch => {
    const {upsertQueryData, updateQueryData} = bookingsApi.util;
    dispatch(upsertQueryData('booking', booking.id, booking));
    dispatch(
      updateQueryData('trips', 'upcoming', ({pages}) => {
        for (const page of pages) {
          page.items = page.items.map(old =>
            old.id === booking.id ? booking : old,
          );
        }
      }),
    );
  };
}

export const {
  useTripsInfiniteQuery,
  useBookingQuery,
  useLazyBookingQuery,
  useCancelTripMutation,
  useDropDiverMutation,
  useMoveTripMutation,
  useNameSeatsMutation,
  useWaitlistQuery,
  useWaitForMutation,
} = bookingsApi;
