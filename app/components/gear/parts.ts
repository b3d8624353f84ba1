export {OrderHandover} from './handover/OrderHandover';
export {AddKit} from './kit/AddKit';
export {BilledGear} from './order/BilledGear';
export {ExtensionLines} from './order/ExtensionLines';
export {OrderRow} from './order/OrderRow';
export {TripGear} from './order/TripGear';
