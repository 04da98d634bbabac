import { expect, test } from 'vitest';
import { createGazetteer } from '../../../functions/src/search/gazetteer';

function createEntry(name, fields = {}) {
  return { name, alternateNames: [], population: 500, lat: 52, lon: -1, ...fields };
}

async function searchEntries(entries, text) {
  return createGazetteer(async () => entries).searchLocalities(text, 'GB');
}

async function searchNames(entries, text) {
  return (await searchEntries(entries, text)).map(({ name }) => name);
}

test.each([
  ['Łódź', 'lodz'],
  ['Tromsø', 'TROMSO'],
  ['Đakovo', 'dakovo'],
  ['Gießen', 'giessen'],
  ['Brașov', 'Braşov'],
  ["King's Lynn", 'kings lynn'],
  ['Stow-on-the-Wold', ' stow on the  wold '],
  ['St Albans', 'Saint Albans'],
  ['Saint-Malo', 'st. malo'],
  ['Chipping Norton', 'norton'],
  ['Cirencester', 'ciren'],
])('finds %s by "%s"', async (name, text) => {
  expect(await searchNames([createEntry(name), createEntry('Witney')], text)).toEqual([name]);
});

test('ranks a complete name above a more populous prefix match', async () => {
  const entries = [
    createEntry('Bathgate', { population: 20_000 }),
    createEntry('Bath', { population: 100 }),
  ];

  expect(await searchNames(entries, 'bath')).toEqual(['Bath', 'Bathgate']);
});

test('ranks a city under its alternate name above a village of that name', async () => {
  const entries = [
    createEntry('München'),
    createEntry('Munich', { alternateNames: ['München'], population: 1_200_000 }),
  ];

  expect(await searchNames(entries, 'münchen')).toEqual(['Munich', 'München']);
});

test('tells same-named localities apart by their nearest town', async () => {
  const entries = [
    createEntry('Newport', { lat: 52.77, lon: -2.38, population: 12_000 }),
    createEntry('Newport', { lat: 51.59, lon: -3, population: 150_000 }),
    createEntry('Telford', { lat: 52.68, lon: -2.45, population: 150_000 }),
    createEntry('Cardiff', { lat: 51.48, lon: -3.18, population: 400_000 }),
  ];

  const localities = await searchEntries(entries, 'newport');

  expect(localities.map(({ nearbyTown }) => nearbyTown)).toEqual(['Cardiff', 'Telford']);
});

test('finds nothing for punctuation alone', async () => {
  expect(await searchNames([createEntry('Witney')], '...')).toEqual([]);
});

test('selects the nearest locality by ground distance, not by degrees', async () => {
  const gazetteer = createGazetteer(async () => [
    createEntry('North', { lat: 60.03, lon: 10 }),
    createEntry('East', { lat: 60, lon: 10.05 }),
  ]);

  expect(await gazetteer.findNearestLocality({ lat: 60, lon: 10 }, 'NO')).toMatchObject({
    name: 'East',
  });
});

test('names no locality for a remote point', async () => {
  const gazetteer = createGazetteer(async () => [createEntry('Witney')]);

  expect(await gazetteer.findNearestLocality({ lat: 58, lon: -5 }, 'GB')).toBeNull();
});

const SAME_NAMED_ENTRIES = [
  createEntry('Chedworth', { region: 'Gloucestershire', parentRegion: 'England', lat: 51.8 }),
  createEntry('Chedworth', { region: 'Powys', parentRegion: 'Wales', lat: 52.5 }),
  createEntry('Cirencester', { lat: 51.72 }),
];

test.each([
  ['Chedworth, Gloucestershire', ['Gloucestershire']],
  ['chedworth gloucestershire UK', ['Gloucestershire']],
  ['Chedworth, Cirencester', ['Gloucestershire']],
  ['Chedworth (Wales)', ['Powys']],
  ['Chedworth, UK', ['Gloucestershire', 'Powys']],
  ['Chedworth United Kingdom', ['Gloucestershire', 'Powys']],
  ['Chedworth Road', []],
])('finds %j in %j', async (text, expectedRegions) => {
  const localities = await searchEntries(SAME_NAMED_ENTRIES, text);

  expect(localities.map(({ region }) => region)).toEqual(expectedRegions);
});
