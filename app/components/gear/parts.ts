export {OrderHandover} from './handover/OrderHandover';
export {AddKit} from './kit/AddKit';
export {BilledGear} from './order/BilledGear';
export {ExtendForm} from './order/ExtendForm';
export {ExtensionLines} from './order/ExtensionLines';
export {OrderRow} from './order/OrderRow';
export {OrderSizes} from './order/OrderSizes';
export {TripGear} from './order/TripGear';
