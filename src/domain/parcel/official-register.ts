import type { CountryCode } from '../country/country-code';
import { computeGeometryBoundingBox, getBoundingBoxCenter } from '../geometry/bounding-box';
import type { Parcel } from './parcel';

export interface RegisterLink {
  url: string;
  /** Present where the page is a search form, into which the user must paste this text. */
  searchText?: string;
}

type RegisteredParcel = Pick<
  Parcel,
  'countryCode' | 'inspireId' | 'nationalReference' | 'geometry'
>;

interface Register {
  /** Matches the identifier of a parcel that the register holds. */
  pattern: RegExp;
  createLink(groups: string[], parcel: RegisteredParcel): RegisterLink;
}

const REGISTERS: Partial<Record<CountryCode, Register>> = {
  CZ: {
    pattern: /^CP\.(\d+)$/,
    createLink: ([id]) => ({
      url: `https://nahlizenidokn.cuzk.gov.cz/ZobrazObjekt.aspx?typ=parcela&id=${id}`,
    }),
  },
  EE: {
    pattern: /^(\d{5}:\d{3}:\d{4})$/,
    createLink: ([id]) => ({ url: `https://ky.kataster.ee/ky/${id}` }),
  },
  ES: {
    // Navarre and the Basque provinces have other namespaces and registers.
    pattern: /^ES\.SDGC\.CP\.([\dA-Z]{7})([\dA-Z]{7})$/,
    createLink: ([first, second]) => ({
      url: `https://www1.sedecatastro.gob.es/CYCBienInmueble/OVCListaBienes.aspx?rc1=${first}&rc2=${second}`,
    }),
  },
  FR: {
    pattern: /^([\dA-Z]{14})$/,
    createLink([id], { geometry }) {
      const { lat, lon } = getBoundingBoxCenter(computeGeometryBoundingBox(geometry));
      return {
        url: `https://cadastre.data.gouv.fr/map?style=ortho&parcelleId=${id}#17/${lat.toFixed(6)}/${lon.toFixed(6)}`,
      };
    },
  },
  GB: {
    pattern: /^(\d{7,9})$/,
    createLink: ([id]) => ({
      url: 'https://search-property-information.service.gov.uk/search/search-by-inspire-id',
      searchText: id,
    }),
  },
  NO: {
    pattern: /^(\d{4})-(\d+)\/(\d+)(?:\/(\d+))?(?:\/(\d+))?$/,
    createLink: ([municipality, farm, holding, lease = '0', section = '0']) => ({
      url: `https://eiendomsregisteret.kartverket.no/eiendom/${municipality}/${farm}/${holding}/${lease}/${section}`,
    }),
  },
  PL: {
    pattern: /^(\d{6}_\d\..+)$/,
    createLink: ([id]) => ({
      url: `https://mapy.geoportal.gov.pl/imap/Imgp_2.html?identifyParcel=${encodeURIComponent(id)}`,
    }),
  },
  SI: {
    pattern: /^(\d{18})$/,
    createLink: ([id]) => ({ url: `https://ipi.eprostor.gov.si/jv/?eid=${id}` }),
  },
};

/** The authority's own page for `parcel`, or null where none is known. */
export function getOfficialRegisterLink(parcel: RegisteredParcel): RegisterLink | null {
  const { countryCode, inspireId, nationalReference = '' } = parcel;
  const register = REGISTERS[countryCode];
  // Norway's identifier names one piece of land, and its reference the registered property.
  const match = register?.pattern.exec(countryCode === 'NO' ? nationalReference : inspireId);
  return register && match ? register.createLink(match.slice(1), parcel) : null;
}
