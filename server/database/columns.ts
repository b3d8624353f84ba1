import {bigint, customType} from 'drizzle-orm/pg-core';

export const instant = customType<{data: Date; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  // A prepared statement passes null through here too.
  toDriver: value => value?.toISOString(),
  fromDriver: value => new Date(value),
});

export const bytes = customType<{data: Buffer; driverData: Uint8Array}>({
  dataType: () => 'bytea',
  fromDriver: value =>
    Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

const asNumber = {mode: 'number'} as const;

/** Minor units. */
export const money = (): ReturnType<typeof bigint<'number'>> =>
  bigint(asNumber);

/** Orders rows that share an instant. */
export const sequence = (): ReturnType<
  ReturnType<typeof money>['generatedByDefaultAsIdentity']
> => bigint(asNumber).generatedByDefaultAsIdentity();
