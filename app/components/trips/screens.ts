export {TripScreen} from './TripScreen';
export {TripsScreen} from './TripsScreen';
