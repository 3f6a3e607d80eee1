/**
 * Writes the server's gazetteer from two GeoNames files. See docs/search.md.
 * Usage: npx tsx dev/scripts/buildGazetteer.ts cities500.txt admin1.json
 */
import {readFileSync, writeFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {buildSearchKey} from '../../src/utils/search/searchKey';

const OUTPUT_PATH = 'server/src/hedgerow/places/data/gazetteer.tsv.gz';
const COLUMNS = {
  name: 1,
  alternateNames: 3,
  lat: 4,
  lng: 5,
  countryCode: 8,
  regionCode: 10,
  population: 14,
};

const countryNames = new Intl.DisplayNames('en', {type: 'region'});

/** Keeps the first of the names that share a search key. */
function removeDuplicateNames(names: string[]): string[] {
  const keys = names.map(buildSearchKey);
  return names.filter(
    (name, index) => name && keys.indexOf(keys[index]!) === index,
  );
}

function parsePlace(line: string, regionNames: Map<string, string>) {
  const cells = line.split('\t');
  const getCell = (column: keyof typeof COLUMNS) => cells[COLUMNS[column]]!;
  const countryCode = getCell('countryCode');
  const regionName = regionNames.get(`${countryCode}.${getCell('regionCode')}`);
  return {
    lat: Number(Number(getCell('lat')).toFixed(4)),
    lng: Number(Number(getCell('lng')).toFixed(4)),
    population: Number(getCell('population')),
    region: [regionName, countryNames.of(countryCode)]
      .filter(Boolean)
      .join(', '),
    names: removeDuplicateNames([
      getCell('name'),
      ...getCell('alternateNames').split(','),
    ]),
  };
}

const [citiesPath, regionsPath] = process.argv.slice(2);
if (!citiesPath || !regionsPath) {
  throw new Error('Expected the paths of cities500.txt and admin1.json.');
}
const regions: {code: string; name: string}[] = JSON.parse(
  readFileSync(regionsPath, 'utf8'),
);
const regionNames = new Map(regions.map(({code, name}) => [code, name]));
const lines = readFileSync(citiesPath, 'utf8')
  .split('\n')
  .filter(Boolean)
  .map(line => parsePlace(line, regionNames))
  .sort((a, b) => b.population - a.population)
  .map(({lat, lng, population, region, names}) =>
    [lat, lng, population, region, ...names].join('\t'),
  );
writeFileSync(OUTPUT_PATH, gzipSync(`${lines.join('\n')}\n`, {level: 9}));
console.log(`Wrote ${lines.length} places to ${OUTPUT_PATH}.`);
