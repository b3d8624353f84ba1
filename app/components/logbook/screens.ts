export {LogbookScreen} from './LogbookScreen';
