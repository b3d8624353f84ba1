export {EditorConsoleScreen} from './EditorConsoleScreen';
