/** Each has the facts `reference` and `centre`. */
export const gearMessages = [
  'gear_paid',
  'gear_confirmed',
  'gear_ready_pickup',
  'gear_ready_delivery',
  'gear_on_its_way',
  'gear_collected',
  'gear_returned',
  'gear_completed',
  'gear_cancelled',
  'gear_cancelled_by_centre',
  'gear_cancelled_with_trip',
  'gear_partly_cancelled',
  'gear_dropped_with_seat',
  'gear_trip_cancelled',
  'gear_trip_moved',
  'gear_moved',
  /** Also has `site`. */
  'gear_redirected',
  'gear_extended',
  'gear_due_today',
  'gear_overdue',
] as const;
