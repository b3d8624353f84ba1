import type {StarterDestination} from '../types';
import {bali} from './bali';
import {bonaire} from './bonaire';
import {cairns} from './cairns';
import {cozumel} from './cozumel';
import {gozo} from './gozo';
import {keyLargo} from './keyLargo';
import {kohTao} from './kohTao';
import {komodo} from './komodo';
import {kona} from './kona';
import {okinawa} from './okinawa';
import {palau} from './palau';
import {sharm} from './sharm';

export const STARTER_DESTINATIONS: StarterDestination[] = [
  bali,
  bonaire,
  cairns,
  cozumel,
  gozo,
  keyLargo,
  kohTao,
  komodo,
  kona,
  okinawa,
  palau,
  sharm,
];
