import { expect, test } from 'vitest';
import { getOfficialRegisterLink } from '@/domain/parcel/official-register';
import { createBoxGeometry } from '../../support/test-land-data';

const geometry = createBoxGeometry([1, 47, 1.002, 47.002]);

// prettier-ignore
test.each([
  ['CZ', 'CP.1753295604', undefined, 'https://nahlizenidokn.cuzk.gov.cz/ZobrazObjekt.aspx?typ=parcela&id=1753295604'],
  ['EE', '78401:101:7194', undefined, 'https://ky.kataster.ee/ky/78401:101:7194'],
  ['ES', 'ES.SDGC.CP.9398516VK3799G', undefined, 'https://www1.sedecatastro.gob.es/CYCBienInmueble/OVCListaBienes.aspx?rc1=9398516&rc2=VK3799G'],
  ['FR', '29158000AW0001', undefined, 'https://cadastre.data.gouv.fr/map?style=ortho&parcelleId=29158000AW0001#17/47.001000/1.001000'],
  ['NO', '258839374', '4601-167/714', 'https://eiendomsregisteret.kartverket.no/eiendom/4601/167/714/0/0'],
  ['PL', '146510_8.0502.1/3', undefined, 'https://mapy.geoportal.gov.pl/imap/Imgp_2.html?identifyParcel=146510_8.0502.1%2F3'],
  ['SI', '100100000222153246', undefined, 'https://ipi.eprostor.gov.si/jv/?eid=100100000222153246'],
])("links to the parcel's page in %s", (countryCode, inspireId, nationalReference, url) => {
  expect(getOfficialRegisterLink({ countryCode, inspireId, nationalReference, geometry })).toEqual({ url });
});

test("gives the INSPIRE ID to paste into HM Land Registry's search", () => {
  expect(getOfficialRegisterLink({ countryCode: 'GB', inspireId: '37375732', geometry })).toEqual({
    url: 'https://search-property-information.service.gov.uk/search/search-by-inspire-id',
    searchText: '37375732',
  });
});

test.each([
  ['Scotland', 'GB', 'GB.ROS.LR.SCT0001234567'],
  ['Navarre', 'ES', 'ES.RRTN.CP.201030177'],
  ['Italy', 'IT', 'IT.AGE.PLA.H501A048700.1'],
])('has no link for a parcel in %s', (_region, countryCode, inspireId) => {
  expect(getOfficialRegisterLink({ countryCode, inspireId, geometry })).toBeNull();
});
