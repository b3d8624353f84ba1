import {fileForm, locatedJpeg} from '../files';
import {ok} from '../bookings';
import type {Cast} from './cast';
import {CENTRE, OWNER, type Samples, SIGNED_IN} from './sample';

export async function walletSamples(
  {owner, centre, detail}: Cast,
  confirmedBookingId: string,
): Promise<Samples> {
  const scan = await locatedJpeg();
  const file = await ok(owner.post('/files', fileForm(scan)));
  const card = {
    agency: 'Sample Agency',
    level: 'open_water',
    number: 'SAMPLE-1',
    issuedOn: '2020-06-01',
  };
  const {id} = await ok(
    owner.post('/certifications', {
      ...card,
      number: detail('QUILLFEATHER-4471'),
      files: [file.id],
    }),
  );
  const record = {
    conditions: detail('Quillfeather syndrome', 'centre'),
    emergencyName: detail('Aunt Quillfeather', 'centre'),
    emergencyPhone: detail('+1 202 555 0188', 'centre'),
    shareWithOperators: true,
  };
  await ok(owner.put('/me/medical', record));
  await ok(centre.get(`/bookings/${confirmedBookingId}/medical`));
  return {
    'GET /me/wallet': {allow: SIGNED_IN},
    'POST /me/wallet/device-key': {allow: SIGNED_IN},
    'GET /certifications': {allow: SIGNED_IN},
    'POST /certifications': {allow: SIGNED_IN, body: card},
    'PUT /certifications/:id': {allow: OWNER, params: {id}, body: card},
    'DELETE /certifications/:id': {allow: OWNER, params: {id}},
    'POST /files': {allow: SIGNED_IN, file: scan},
    'GET /files/:id': {allow: OWNER, params: {id: file.id}},
    'GET /me/medical': {allow: SIGNED_IN},
    'PUT /me/medical': {
      allow: SIGNED_IN,
      body: {allergies: 'Latex', shareWithOperators: false},
    },
    'GET /bookings/:id/medical': {
      allow: CENTRE,
      params: {id: confirmedBookingId},
    },
  };
}
