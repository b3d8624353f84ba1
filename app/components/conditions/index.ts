import type {DeclaredScreen} from '../navigation';

export const conditionsScreens: DeclaredScreen[] = [];
