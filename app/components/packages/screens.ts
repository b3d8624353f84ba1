export {PackagesScreen} from './PackagesScreen';
