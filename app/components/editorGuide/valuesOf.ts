import type {FieldValues} from 'react-hook-form';

/** The part of a reply that a form's schema has fields for. */
export function valuesOf<Values extends FieldValues>(
  schema: {shape: Record<keyof Values, unknown>},
  reply: Values,
): Values {
  return Object.fromEntries(
    Object.entries(reply).filter(([key]) => key in schema.shape),
  ) as Values;
}
