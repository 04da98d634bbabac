// The first predeploy step of the functions.
import { runMain } from '../run-main';
import { assertCompleteDumps } from './assert-complete-dumps';

runMain(async () => assertCompleteDumps(process.env.GEONAMES_DIRECTORY));
