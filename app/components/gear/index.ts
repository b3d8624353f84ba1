import {declareScreens} from '../navigation';
import {CartButton} from './CartButton';

declare global {
  interface ScreenParams {
    Gear: object;
    Cart: object;
  }
}

export const gearScreens = declareScreens(() => import('./screens'), {
  Gear: {path: 'gear', title: 'tabs.gear', HeaderRight: CartButton},
  Cart: {path: 'cart', title: 'home.cart'},
});

export {CartButton};
