export {PhotoField} from './PhotoField';
export {SheetImport} from './SheetImport';
