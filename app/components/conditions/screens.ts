export {
  CentreConditionsScreen,
  EditorConditionsScreen,
} from './ReportingScreens';
export {
  StationsScreen as CentreStationsScreen,
  StationsScreen as EditorStationsScreen,
} from './StationsScreen';
