import {fetchPoint, updatePoint} from '../../src/services/api/points';
import {updateAccount} from '../../src/services/api/users';
import type {PointField} from '../../src/types/api';
import {uploadBlob} from '../testing/mediaSeeding';
import {buildField} from '../testing/seeding';
import type {Demo} from './demo';
import {uploadPicture, uploadPictures} from './pictureFiles';

const SOIL_ANALYSIS_CSV = `Sample,pH,P (mg/l),K (mg/l),Mg (mg/l)
North,6.8,22,168,74
Middle,6.5,19,151,69
South,6.9,26,182,81
`;

async function addFields(demo: Demo, pointName: string, fields: PointField[]) {
  const {api} = demo.owner;
  const {id, version} = await fetchPoint(api, demo.getPoint(pointName).id);
  await updatePoint(api, id, {version, fields});
}

export async function seedMedia(demo: Demo) {
  const {owner, neighbour} = demo;
  const [photoIds, videoId, gateId, avatarMediaId, analysis] =
    await Promise.all([
      uploadPictures(owner, ['wheat.jpg', 'flood.jpg', 'bales.jpg']),
      uploadPicture(owner, 'ploughing.mp4'),
      uploadPicture(owner, 'gate.jpg'),
      uploadPicture(neighbour, 'sheep.jpg'),
      uploadBlob(owner, new Blob([SOIL_ANALYSIS_CSV], {type: 'text/csv'}), {
        fileName: 'Soil analysis 2026.csv',
      }),
    ]);
  await addFields(demo, 'Long Meadow', [
    buildField('Photos', 'image', photoIds),
    buildField('Cultivation', 'video', [videoId]),
    buildField('Reports', 'file', [analysis.id]),
  ]);
  await addFields(demo, 'Road gate', [buildField('Photos', 'image', [gateId])]);
  await updateAccount(neighbour.api, {avatarMediaId});
}
