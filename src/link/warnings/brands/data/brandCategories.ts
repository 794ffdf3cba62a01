import { BANKS } from './banks';
import { CARRIERS } from './carriers';
import { CRYPTO_SERVICES } from './crypto';
import { GOVERNMENT_SERVICES } from './government';
import { ONLINE_SERVICES } from './onlineServices';
import { PAYMENT_SERVICES } from './payments';
import { SHOPS_AND_TRAVEL } from './shops';
import { TELECOMS } from './telecoms';
import { TOLL_ROADS } from './tollRoads';

export const BRAND_CATEGORIES = [
  BANKS,
  CARRIERS,
  CRYPTO_SERVICES,
  GOVERNMENT_SERVICES,
  ONLINE_SERVICES,
  PAYMENT_SERVICES,
  SHOPS_AND_TRAVEL,
  TELECOMS,
  TOLL_ROADS,
];
