export {CentreConsoleScreen} from './CentreConsoleScreen';
