import {
  booking,
  bookingPage,
  bookingRequest,
  cancelRequest,
  dropRequest,
  moveRequest,
  partyChange,
  tripsQuery,
} from '@dive/domain/models/booking';
import {idParams} from '@dive/domain/models/common';
import {calendarFileName, calendarOf} from '@dive/domain/rules/calendar';
import ICAL from 'ical.js';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {fileReply, sendDownload} from '../../http/download';
import {idempotencyHeaders, idempotencyKey} from '../../http/idempotency';
import {dropDiver, nameSeats} from './changeParty';
import {holdSeats} from './hold';
import {moveBooking} from './move';
import {bookingFor, listTrips} from './reading';
import {cancelBooking} from './steps';

export function bookingRoutes(api: Api, context: Context): void {
  api.post(
    '/bookings',
    {
      schema: {
        summary: 'Hold seats for 15 minutes',
        headers: idempotencyHeaders,
        body: bookingRequest,
        response: {200: booking},
      },
    },
    request =>
      holdSeats(context, request.user, idempotencyKey(request), request.body),
  );

  api.get(
    '/bookings',
    {
      schema: {
        summary: "The account's bookings",
        querystring: tripsQuery,
        response: {200: bookingPage},
      },
    },
    request => listTrips(context, request.user.id, request.query),
  );

  api.get(
    '/bookings/:id',
    {
      schema: {
        summary: 'A booking, for its diver or its centre',
        params: idParams,
        response: {200: booking},
      },
    },
    request => bookingFor(context, request.user, request.params.id),
  );

  api.get(
    '/bookings/:id/calendar',
    {
      schema: {
        summary: 'A booking as a calendar file',
        params: idParams,
        response: fileReply('text/calendar'),
      },
    },
    async (request, reply) => {
      const trip = await bookingFor(context, request.user, request.params.id);
      return sendDownload(reply, {
        name: calendarFileName(trip),
        type: 'text/calendar; charset=utf-8',
        body: ICAL.stringify(calendarOf(trip)),
      });
    },
  );

  api.post(
    '/bookings/:id/cancel',
    {
      schema: {
        summary: 'Cancel and refund a booking, as its diver or its centre',
        params: idParams,
        body: cancelRequest.nullish(),
        response: {200: booking},
      },
    },
    request =>
      cancelBooking(
        context,
        request.user,
        request.params.id,
        request.body?.note,
      ),
  );

  api.put(
    '/bookings/:id/party',
    {
      schema: {
        summary: 'Name the seats and the flight, or resize an unpaid hold',
        params: idParams,
        body: partyChange,
        response: {200: booking},
      },
    },
    request =>
      nameSeats(context, request.user, request.params.id, request.body),
  );

  api.post(
    '/bookings/:id/drop',
    {
      schema: {
        summary: "Drop a diver for that seat's refund",
        params: idParams,
        headers: idempotencyHeaders,
        body: dropRequest,
        response: {200: booking},
      },
    },
    request =>
      dropDiver(
        context,
        request.user,
        idempotencyKey(request),
        request.params.id,
        request.body.seat,
      ),
  );

  api.post(
    '/bookings/:id/move',
    {
      schema: {
        summary: 'Move to another session at the price paid',
        params: idParams,
        headers: idempotencyHeaders,
        body: moveRequest,
        response: {200: booking},
      },
    },
    request =>
      moveBooking(
        context,
        request.user,
        idempotencyKey(request),
        request.params.id,
        request.body,
      ),
  );
}
