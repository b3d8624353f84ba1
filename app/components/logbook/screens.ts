export {DiveLogFormScreen} from './DiveLogFormScreen';
export {LogbookScreen} from './LogbookScreen';
