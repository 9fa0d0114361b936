/** Rebuilds data/towns.tsv. Usage: npm run towns:build -- cities500.txt admin2.json */
import { readFileSync, writeFileSync } from 'node:fs';
import { toSearchKey } from '../../src/gazetteer/searchKeys.js';
import { TOWNS_FILE_URL } from '../../src/gazetteer/towns.js';

const NATIONS: Partial<Record<string, string>> = {
  'GB.ENG': 'England',
  'GB.NIR': 'Northern Ireland',
  'GB.SCT': 'Scotland',
  'GB.WLS': 'Wales',
  GG: 'Guernsey',
  IM: 'Isle of Man',
  JE: 'Jersey',
};
const HEADER = [
  '# Places from GeoNames (https://www.geonames.org), CC BY 4.0. Written by `npm run towns:build`.',
  '# name, county, nation, lat, lng, population, aliases…',
];
/** Capitalised Latin text, which leaves out airport codes and other scripts. */
const ALIAS_PATTERN = /^(?=.*[a-z])[A-Z][\p{Script=Latin} .'’-]+$/u;

function shortenCountyName(name: string): string {
  return name
    .replace(/^(.*(City|Borough|County|District) of|Sir|The) /, '')
    .replace(/ (County Borough|City|Council)$/i, '');
}

const [citiesPath, countiesPath] = process.argv.slice(2);
if (!citiesPath || !countiesPath)
  throw new Error('Expected paths to cities500.txt and admin2.json');

const counties = JSON.parse(readFileSync(countiesPath, 'utf8')) as { code: string; name: string }[];
const countyNames = new Map(counties.map(({ code, name }) => [code, shortenCountyName(name)]));

const rows = readFileSync(citiesPath, 'utf8')
  .split('\n')
  .flatMap(line => {
    const [
      ,
      name = '',
      ,
      aliasList = '',
      lat,
      lng,
      ,
      ,
      country = '',
      ,
      admin1,
      admin2,
      ,
      ,
      population,
    ] = line.split('\t');
    const nation = NATIONS[`${country}.${admin1}`] ?? NATIONS[country];
    if (!nation) return [];
    const aliases = aliasList.split(',').filter(alias => ALIAS_PATTERN.test(alias));
    const aliasesByKey = new Map(aliases.map(alias => [toSearchKey(alias), alias]));
    aliasesByKey.delete(toSearchKey(name));
    const county = countyNames.get(`${country}.${admin1}.${admin2}`) ?? '';
    return [name, county, nation, lat, lng, population, ...aliasesByKey.values()].join('\t');
  });

writeFileSync(TOWNS_FILE_URL, [...HEADER, ...rows.sort(), ''].join('\n'));
console.log(`Wrote ${rows.length} towns`);
