export {CheckoutScreen} from './CheckoutScreen';
export {ConfirmationScreen} from './ConfirmationScreen';
