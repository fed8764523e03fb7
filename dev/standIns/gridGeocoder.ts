import type { Geocoder } from '../../server/src/adapters/Adapters';

const STREET_NAMES = [
  'Albion Road',
  'Bridge Street',
  'Castle Row',
  'Elm Grove',
  'Foundry Lane',
  'Market Street',
  'Station Approach',
];
const STREETS_PER_DEGREE = 500;
const HOUSES_PER_DEGREE = 2000;
const HOUSES_PER_STREET = 120;

/** Invents an address for any position: latitude selects the street, longitude the house. */
export const gridGeocoder: Geocoder = {
  async findAddress({ lat, lng }) {
    const streetIndex = Math.round(Math.abs(lat) * STREETS_PER_DEGREE);
    const houseIndex = Math.round(Math.abs(lng) * HOUSES_PER_DEGREE);
    return `${(houseIndex % HOUSES_PER_STREET) + 1} ${STREET_NAMES[streetIndex % STREET_NAMES.length]}`;
  },
};
