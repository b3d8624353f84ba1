import type {GearShopDetail} from '@dive/domain/models/gearShop';
import type {
  Card,
  PaymentStatus,
  PaymentTargets,
  Receipt,
} from '@dive/domain/models/payment';
import {request} from '../services/apiClient';
import type {ApiError} from '../services/apiError';
import {api} from './api';
import {BOOKING_EFFECTS, bookingsApi, rememberBooking} from './bookings';
import {rememberOrderPaid} from './gearOrders';
import {idempotencyKeyFor, settleSubmission} from './idempotency';
import type {AppThunk} from './slices';

export const paymentsApi = api.injectEndpoints({
  endpoints: build => ({
    paymentStatus: build.query<PaymentStatus, PaymentTargets>({
      query: params => ({url: '/payments/status', params}),
    }),
    /** A booking carries its terms; a gear order alone does not. */
    centreTerms: build.query<string, string>({
      query: operatorId => `/gear-shops/${operatorId}`,
      transformResponse: (shop: GearShopDetail) => shop.terms,
    }),
  }),
});

/** Without this a trip paid just before the signal went would look lapsed. */
function recordPayment(targets: PaymentTargets, receipt: Receipt): AppThunk {
  return (dispatch, getState) => {
    const held =
      targets.bookingId &&
      bookingsApi.endpoints.booking.select(targets.bookingId)(getState()).data;
    if (held && held.status === 'pending_payment') {
      const {paymentRef} = receipt;
      dispatch(
        rememberBooking({
          ...held,
          status: 'paid',
          holdExpiresAt: null,
          paymentRef,
        }),
      );
    }
    if (targets.gearOrderId) {
      dispatch(rememberOrderPaid(targets.gearOrderId, receipt.paymentRef));
    }
    dispatch(
      paymentsApi.util.upsertQueryData('paymentStatus', targets, {
        ...receipt,
        state: 'paid',
      }),
    );
  };
}

/**
 * Gives the failure, if any. It is no RTK mutation, because those keep their
 * arguments in actions and the card must reach nothing but the request.
 */
export function pay(
  targets: PaymentTargets,
  card: Card | undefined,
): AppThunk<Promise<ApiError | undefined>> {
  return async dispatch => {
    const call = {url: '/payments', method: 'POST', body: targets} as const;
    const key = idempotencyKeyFor(call);
    const {data, error} = await request<Receipt>({
      ...call,
      body: {...targets, card},
      headers: {'Idempotency-Key': key},
    });
    if (data) {
      settleSubmission(call, key);
      dispatch(recordPayment(targets, data));
    }
    // Even a decline changes something: it may have extended the hold.
    dispatch(api.util.invalidateTags([...BOOKING_EFFECTS]));
    return error;
  };
}
