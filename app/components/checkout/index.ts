import type {DeclaredScreen} from '../navigation';

export const checkoutScreens: DeclaredScreen[] = [];
