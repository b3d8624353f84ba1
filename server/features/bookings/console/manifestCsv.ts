import type {Manifest} from '@dive/domain/models/bookingConsole';
import {writeCsv} from '../../../adapters/csv/write';

const CSV_HEADER = [
  'Package',
  'Start',
  'Reference',
  'Status',
  'Booked by',
  'Phone',
  'Diver',
  'Level',
  'Age',
  'Confirmed warnings',
  'Wetsuit',
  'BCD',
  'Fins',
  'Attendance',
];

/** One row for each seat. */
export function manifestCsv({bookings: entries}: Manifest): string {
  return writeCsv(
    CSV_HEADER,
    entries.flatMap(entry =>
      entry.seats.map(seat => [
        entry.title,
        entry.startAt,
        entry.reference,
        entry.status,
        entry.bookerName,
        entry.bookerPhone,
        seat.name,
        seat.certLevel,
        seat.age,
        seat.warnings.map(({code}) => code).join(' '),
        seat.gearSizes.wetsuit,
        seat.gearSizes.bcd,
        seat.gearSizes.mask_fins,
        seat.attendance,
      ]),
    ),
  );
}
