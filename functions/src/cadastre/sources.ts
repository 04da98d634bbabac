// Tools outside the repository load this module without its tsconfig.json, so nothing that it
// imports at run time may use the `@/` alias.
import type { CadastreSource } from './cadastre-source';
import { belgianSource } from './sources/belgium';
import { englishSource, scottishSource } from './sources/britain';
import { croatianSource } from './sources/croatia';
import { czechFallbackSource, czechSource } from './sources/czechia';
import { estonianSource } from './sources/estonia';
import { finnishSource } from './sources/finland';
import { frenchSource } from './sources/france';
import { germanSources } from './sources/germany';
import { irishSource } from './sources/ireland';
import { italianSource } from './sources/italy';
import { latvianSource } from './sources/latvia';
import { lithuanianSource } from './sources/lithuania';
import { luxembourgishSource } from './sources/luxembourg';
import { dutchSource } from './sources/netherlands';
import { norwegianFallbackSource, norwegianSource } from './sources/norway';
import { polishFallbackSource, polishSource } from './sources/poland';
import { portugueseSource } from './sources/portugal';
import { romanianSource } from './sources/romania';
import { slovakSources } from './sources/slovakia';
import { slovenianSource } from './sources/slovenia';
import { spanishSources } from './sources/spain';
import { swissCantonalSource, swissFederalSource } from './sources/switzerland';

/** The sources of one country are in order of preference. */
export const cadastreSources: CadastreSource[] = [
  belgianSource,
  englishSource,
  scottishSource,
  croatianSource,
  czechSource,
  czechFallbackSource,
  estonianSource,
  finnishSource,
  frenchSource,
  ...germanSources,
  irishSource,
  italianSource,
  latvianSource,
  lithuanianSource,
  luxembourgishSource,
  dutchSource,
  norwegianSource,
  norwegianFallbackSource,
  polishSource,
  polishFallbackSource,
  portugueseSource,
  romanianSource,
  ...slovakSources,
  slovenianSource,
  ...spanishSources,
  swissCantonalSource,
  swissFederalSource,
];
