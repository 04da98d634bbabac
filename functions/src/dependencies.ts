import { refusingPurchaseVerifier, type PurchaseVerifier } from './billing/purchase-verifier';
import type { Cadastre } from './cadastre/cadastre';
import { createCadastre } from './cadastre/create-cadastre';
import { createDeedRegister, type DeedRegister } from './deeds/deed-register';
import { createLandDataSource } from './land/create-land-data-source';
import type { LandDataSource } from './land/land-data-source';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtp-mailer';
import {
  createPlanContextSource,
  type PlanContextSource,
} from './plan-context/plan-context-source';
import { createAddressRegister, type AddressRegister } from './search/address-register';
import { createLocalitySource } from './search/create-locality-source';
import type { LocalitySource } from './search/locality-source';
import type { ServerContext } from './server-context';
import { createStreetSource } from './streets/create-street-source';
import type { StreetSource } from './streets/street-source';
import { createTileSource } from './tiles/create-tile-source';
import type { TileSource } from './tiles/tile-source';
import { createUpstreamClient } from './upstream/upstream-client';

export interface ServerAdapters {
  cadastre: Cadastre;
  localitySource: LocalitySource;
  addressRegister: AddressRegister;
  deedRegister: DeedRegister;
  streetSource: StreetSource;
  tileSource: TileSource;
  landDataSource: LandDataSource;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
}

export type Dependencies = ServerContext &
  ServerAdapters & { planContextSource: PlanContextSource };

/** Constructs the real adapter for each port that `overrides` does not supply. */
export function createDependencies(
  context: ServerContext,
  overrides: Partial<ServerAdapters> = {},
): Dependencies {
  const cadastre = overrides.cadastre ?? createCadastre(context);
  const streetSource = overrides.streetSource ?? createStreetSource(context);
  const localitySource = overrides.localitySource ?? createLocalitySource(context);
  const searchClient = createUpstreamClient(context);
  return {
    ...context,
    cadastre,
    streetSource,
    localitySource,
    addressRegister:
      overrides.addressRegister ?? createAddressRegister(searchClient, context.readGridFile),
    deedRegister:
      overrides.deedRegister ??
      createDeedRegister({ client: searchClient, cadastre, localitySource }),
    tileSource: overrides.tileSource ?? createTileSource(context, cadastre, streetSource),
    landDataSource: overrides.landDataSource ?? createLandDataSource(context, streetSource),
    planContextSource: createPlanContextSource({ ...context, cadastre, streetSource }),
    mailer: overrides.mailer ?? createSmtpMailer(context),
    purchaseVerifier: overrides.purchaseVerifier ?? refusingPurchaseVerifier,
  };
}
