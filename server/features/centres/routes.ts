import {
  centreChange,
  listedCentre,
  listedCentresQuery,
  ownCentre,
  reviewPage,
  reviewQuery,
} from '@dive/domain/models/centre';
import {idParams, page} from '@dive/domain/models/common';
import type {Context} from '../../context';
import {EDITORS, OPERATORS, staffOf} from '../../http/access';
import type {Api} from '../../http/api';
import {listCentres, listForReview, showCentre} from './lists';
import {changeCentre, showOwnCentre} from './profile';

export function centreRoutes(api: Api, context: Context): void {
  api.get(
    '/operators',
    {
      schema: {
        summary: 'Approved centres, by name',
        querystring: listedCentresQuery,
        response: {200: page(listedCentre)},
      },
    },
    request => listCentres(context, request.query),
  );

  api.get(
    '/operators/:id',
    {
      schema: {
        summary: 'A centre',
        params: idParams,
        response: {200: listedCentre},
      },
    },
    request => showCentre(context, request.params.id),
  );

  api.get(
    '/editor/operators',
    {
      config: EDITORS,
      schema: {
        summary: 'Centres of one status, with their applicants',
        querystring: reviewQuery,
        response: {200: reviewPage},
      },
    },
    request => listForReview(context, request.query),
  );

  api.get(
    '/centre',
    {
      config: OPERATORS,
      schema: {summary: "My centre's profile", response: {200: ownCentre}},
    },
    request => showOwnCentre(context, staffOf(request).operatorId),
  );

  api.patch(
    '/centre',
    {
      config: OPERATORS,
      schema: {
        summary: "Change my centre's profile",
        body: centreChange,
        response: {200: ownCentre},
      },
    },
    request => changeCentre(context, staffOf(request).operatorId, request.body),
  );
}
