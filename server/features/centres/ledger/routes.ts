import {ledgerPage, ledgerQuery, ledgerRange} from '@dive/domain/models/ledger';
import type {Context} from '../../../context';
import {OPERATORS, staffOf} from '../../../http/access';
import type {Api} from '../../../http/api';
import {CSV_TYPE, fileReply, sendDownload} from '../../../http/download';
import {exportLedger, listLedger} from './ledger';

export function ledgerRoutes(api: Api, context: Context): void {
  api.get(
    '/centre/ledger',
    {
      config: OPERATORS,
      schema: {
        summary: "My centre's payments and refunds, newest first, with totals",
        querystring: ledgerQuery,
        response: {200: ledgerPage},
      },
    },
    request => listLedger(context, staffOf(request).operatorId, request.query),
  );

  api.get(
    '/centre/ledger.csv',
    {
      config: OPERATORS,
      schema: {
        summary: "My centre's payments and refunds as CSV, oldest first",
        querystring: ledgerRange,
        response: fileReply(CSV_TYPE),
      },
    },
    async (request, reply) =>
      sendDownload(reply, {
        type: CSV_TYPE,
        ...(await exportLedger(
          context,
          staffOf(request).operatorId,
          request.query,
        )),
      }),
  );
}
