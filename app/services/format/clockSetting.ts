import {uses24HourClock} from 'react-native-localize';

export const uses12Hours = (): boolean => !uses24HourClock();
