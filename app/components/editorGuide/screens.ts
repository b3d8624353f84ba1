export {EditorDestinationScreen} from './EditorDestinationScreen';
export {EditorGuideQueueScreen} from './EditorGuideQueueScreen';
export {EditorPlacesScreen} from './EditorPlacesScreen';
export {EditorSiteScreen} from './EditorSiteScreen';
export {EditorSiteSheetScreen} from './EditorSiteSheetScreen';
