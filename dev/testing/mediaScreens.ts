import {screen} from '@testing-library/react-native';
import {fetchPoint} from '../../src/services/api/points';
import {createFakeBackend} from '../fake-backend';
import {uploadBlob, uploadDocument, uploadPhoto} from './mediaSeeding';
import {selectDefaultArea} from './pointScreens';
import {pressButton, renderApp} from './renderApp';
import {buildField, createArea, createGrantee, createUser} from './seeding';

/** Opens the sheet of an area with two photos, a video and a file, as a user with `role`. */
export async function openMediaSheet(role: 'editor' | 'viewer') {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  const user = await createGrantee(backend, owner, 'North Crew', role);
  const photoIds = [
    (await uploadPhoto(owner)).id,
    (await uploadPhoto(owner)).id,
  ];
  const clip = new Blob(['clip'], {type: 'video/mp4'});
  const {id: videoId} = await uploadBlob(owner, clip, {fileName: 'clip.mp4'});
  const area = await createArea(owner, {
    fields: [
      buildField('Photos', 'image', photoIds),
      buildField('Videos', 'video', [videoId]),
      buildField('Reports', 'file', [(await uploadDocument(owner)).id]),
    ],
  });
  const app = await renderApp({backend, user});
  await selectDefaultArea();
  return {...app, backend, owner, area, photoIds, videoId};
}

export async function openMediaEditor() {
  const context = await openMediaSheet('editor');
  const {device, owner, area, photoIds} = context;
  await pressButton('Edit');
  await screen.findByText('Edit area');
  return {
    ...context,
    /** Picks 1.jpg, 2.jpg and so on from the library. */
    async addPhotos(count: number) {
      device.pickers.pickMedia.mockResolvedValueOnce(
        Array.from({length: count}, (_, index) =>
          device.files.createPickedFile({fileName: `${index + 1}.jpg`}),
        ),
      );
      await pressButton('Add photo to Photos');
      await pressButton('Choose from library');
      await screen.findByLabelText(`Remove photo ${photoIds.length + count}`);
    },
    async fetchValue(label: string) {
      const {fields} = await fetchPoint(owner.api, area.id);
      return fields.find(field => field.label === label)?.value;
    },
  };
}
