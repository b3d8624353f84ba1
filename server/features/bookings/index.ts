import type {Feature} from '../../context';
import {bookingConsoleRoutes} from './console/routes';
import {sweepLapsedHolds} from './locking';
import {partyRoutes, waitlistRoutes} from './partyRoutes';
import {bookingPayable} from './payable';
import {bookingData} from './personalData';
import {bookingRoutes} from './routes';
import {forgetPastWaitlists} from './waitlist';

export const bookingsFeature: Feature = {
  routes(api, context) {
    bookingRoutes(api, context);
    partyRoutes(api, context);
    waitlistRoutes(api, context);
    bookingConsoleRoutes(api, context);
  },
  payables: [bookingPayable],
  jobs: [
    {name: 'release lapsed holds', everyMs: 15_000, run: sweepLapsedHolds},
    {name: 'forget past waitlists', everyMs: 600_000, run: forgetPastWaitlists},
  ],
  personalData: bookingData,
};
