export {GearScreen} from './GearScreen';
export {CartScreen} from './CartScreen';
