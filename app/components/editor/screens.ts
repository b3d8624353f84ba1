export {EditorCentresScreen} from './EditorCentresScreen';
export {EditorConsoleScreen} from './EditorConsoleScreen';
export {EditorDeletionsScreen} from './EditorDeletionsScreen';
