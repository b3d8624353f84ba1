import type {GearOffer, GearProduct} from '@dive/domain/models/gearItem';
import type {GearOrder} from '@dive/domain/models/gearOrder';
import type {KitPick, KitProposal} from '@dive/domain/models/gearQuote';
import type {GearCategory} from '@dive/domain/models/gearSizes';
import type {PricedLine} from '../handover/useOrderForm';

/** By slot: the size chosen in place of the proposal, or null to go without. */
export type KitChoices = Record<string, string | null | undefined>;

export interface Unit {
  product: GearProduct;
  offer: GearOffer;
}

/** One category for one person. */
export interface Slot {
  key: string;
  seat: number;
  category: GearCategory;
  proposal: KitPick;
  leftOut: boolean;
  unit: Unit | undefined;
  /** Everything rented in this category, less what the others have taken. */
  options: (Unit & {free: number})[];
}

const slotKey = (seat: number | null, category: GearCategory): string =>
  `${seat}:${category}`;

/** Picks up where an unpaid kit was left. */
export function choicesOf(kit: KitProposal, held: GearOrder): KitChoices {
  return Object.fromEntries([
    ...kit.people.flatMap(({seat, picks}) =>
      picks.map(({category}) => [slotKey(seat, category), null]),
    ),
    ...held.lines.map(line => [
      slotKey(line.seat, line.category),
      line.gearItemId,
    ]),
  ]);
}

export function slotsOf(kit: KitProposal, choices: KitChoices): Slot[] {
  const units = kit.products.flatMap(product =>
    product.sizes
      .filter(offer => offer.rentPerDay !== null)
      .map(offer => ({product, offer})),
  );
  const filled = kit.people.flatMap(({seat, picks}) =>
    picks.map(proposal => {
      const {category} = proposal;
      const key = slotKey(seat, category);
      const leftOut = choices[key] === null;
      const id = leftOut ? null : (choices[key] ?? proposal.gearItemId);
      return {
        key,
        seat,
        category,
        proposal,
        leftOut,
        unit: units.find(({offer}) => offer.id === id),
      };
    }),
  );
  return filled.map(slot => ({
    ...slot,
    options: units
      .filter(({product}) => product.category === slot.category)
      .map(unit => ({
        ...unit,
        free:
          unit.offer.available -
          filled.filter(other => other !== slot && other.unit === unit).length,
      })),
  }));
}

/** The party wants more of this size than there is. */
export function isShort({unit, options}: Slot): boolean {
  return options.some(({offer, free}) => offer === unit?.offer && free <= 0);
}

export function linesOf(
  {startDate, endDate}: KitProposal,
  slots: Slot[],
): PricedLine[] {
  return slots.flatMap(({unit, seat}) =>
    unit
      ? [
          {
            gearItemId: unit.offer.id,
            name: unit.product.name,
            mode: 'rent',
            qty: 1,
            startDate,
            endDate,
            seat,
            unitPrice: unit.offer.rentPerDay ?? 0,
          },
        ]
      : [],
  );
}
