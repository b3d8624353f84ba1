import type {DeclaredScreen} from '../navigation';

export const centreGearScreens: DeclaredScreen[] = [];
