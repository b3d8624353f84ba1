export {AnimalScreen} from './AnimalScreen';
export {CorrectionScreen} from './CorrectionScreen';
export {DestinationScreen} from './DestinationScreen';
export {GuideScreen} from './GuideScreen';
export {SavedPlacesScreen} from './SavedPlacesScreen';
export {SiteReportScreen} from './SiteReportScreen';
export {SiteScreen} from './SiteScreen';
