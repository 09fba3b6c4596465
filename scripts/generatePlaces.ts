import {mkdirSync, writeFileSync} from 'node:fs';
import {buildCityTable} from './places/cityTable';
import {buildLandTiles} from './places/landTiles';

const FOLDER = 'data/generated';

function save(name: string, content: object) {
  mkdirSync(FOLDER, {recursive: true});
  writeFileSync(`${FOLDER}/${name}`, `${JSON.stringify(content, null, 1)}\n`);
}

save('cities.json', {
  credit: 'Adapted from GeoNames (geonames.org), CC BY 4.0',
  ...buildCityTable(),
});
save('land.json', {
  credit: 'Made with Natural Earth (naturalearthdata.com), public domain',
  coarse: buildLandTiles('110m', 1),
  fine: buildLandTiles('10m', 24),
});
