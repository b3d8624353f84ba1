export {OrderHandover} from './handover/OrderHandover';
export {AddKit} from './kit/AddKit';
export {ExtensionLines} from './order/ExtensionLines';
export {OrderLines} from './order/OrderLines';
export {OrderRow} from './order/OrderRow';
export {TripGear} from './order/TripGear';
