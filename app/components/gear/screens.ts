export {CartScreen} from './cart/CartScreen';
export {GearItemScreen} from './catalogue/GearItemScreen';
export {GearScreen} from './catalogue/GearScreen';
export {GearKitScreen} from './kit/GearKitScreen';
export {GearExtendScreen} from './order/GearExtendScreen';
export {GearOrderScreen} from './order/GearOrderScreen';
