export {ProfileScreen} from './ProfileScreen';
export {RecoverScreen} from './RecoverScreen';
