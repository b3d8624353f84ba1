import type {DeclaredScreen} from '../navigation';

export const editorGuideScreens: DeclaredScreen[] = [];
