import type { AddressSource } from './address-source';
import { estonianAddresses } from './registers/estonia';
import { flemishAddresses } from './registers/flanders';
import { frenchAddresses } from './registers/france';
import { dutchAddresses } from './registers/netherlands';
import { norwegianAddresses } from './registers/norway';
import { polishAddresses } from './registers/poland';
import { slovakAddresses } from './registers/slovakia';
import { spanishAddresses } from './registers/spain';
import { swissAddresses } from './registers/switzerland';

export const addressSources: AddressSource[] = [
  flemishAddresses,
  swissAddresses,
  estonianAddresses,
  spanishAddresses,
  frenchAddresses,
  dutchAddresses,
  norwegianAddresses,
  polishAddresses,
  slovakAddresses,
];
