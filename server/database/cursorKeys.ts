import {id, instant, text} from '@dive/domain/models/common';
import {z} from 'zod';

/** Sorts before every id. */
export const NO_ID = '00000000-0000-0000-0000-000000000000';

export const instantKey = instant.transform(value => new Date(value));

/** The cursor of a list in order of time. */
export const timeKey = z.tuple([instantKey, id]);

/** The cursor of a list in order of name. */
export const nameKey = z.tuple([text(200), id]);
