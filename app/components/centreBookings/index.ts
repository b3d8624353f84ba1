import type {DeclaredScreen} from '../navigation';

export const centreBookingsScreens: DeclaredScreen[] = [];
