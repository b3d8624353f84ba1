import {z} from 'zod';
import {MEGABYTE} from '../rules/units';
import {id} from './common';

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;

export const photoQuery = z.object({
  size: z.enum(['thumb', 'full']).default('full'),
});
export type PhotoSize = z.infer<typeof photoQuery>['size'];

export const uploaded = z.object({id});
export type Uploaded = z.infer<typeof uploaded>;
