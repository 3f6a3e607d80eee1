import {screen, waitFor} from '@testing-library/react-native';
import {fetchPoint, updatePoint} from '../../src/services/api/points';
import {createFakeBackend} from '../fake-backend';
import {loadMap, listPolygons, tapMap} from './map';
import {pressButton, renderApp} from './renderApp';
import {buildField, createArea, createGrantee, createUser} from './seeding';

/** Taps the default area of the seeding helpers, and waits for its sheet. */
export async function selectDefaultArea() {
  await loadMap();
  await waitFor(() => expect(listPolygons()).not.toEqual([]));
  tapMap({lat: 52.0005, lng: 5.0005});
  await screen.findByText(/^Area · /);
}

/** Opens the sheet of an area with a text, a number and a date, as a user with `role`. */
export async function openAreaSheet(role: 'owner' | 'editor' | 'viewer') {
  const backend = createFakeBackend();
  const owner = await createUser(backend, 'Oak Farm');
  const user =
    role === 'owner'
      ? owner
      : await createGrantee(backend, owner, 'North Crew', role);
  const area = await createArea(owner, {
    fields: [
      buildField('Crop', 'text', 'Wheat'),
      buildField('Moisture', 'number', '9.5'),
      buildField('Sown', 'date', '2026-10-14'),
    ],
  });
  const app = await renderApp({backend, user});
  await selectDefaultArea();
  return {
    ...app,
    backend,
    owner,
    user,
    area,
    /** Returns the server's values by label, in order. */
    async fetchValues() {
      const {fields} = await fetchPoint(owner.api, area.id);
      return Object.fromEntries(fields.map(({label, value}) => [label, value]));
    },
    /** Saves values by label as the owner, on another phone. */
    async saveAsOwner(valuesByLabel: Record<string, string>) {
      const {version, fields} = await fetchPoint(owner.api, area.id);
      await updatePoint(owner.api, area.id, {
        version,
        fields: fields.map(field => ({
          ...field,
          value: valuesByLabel[field.label] ?? field.value,
        })),
      });
    },
  };
}

export async function openAreaEditor() {
  const context = await openAreaSheet('editor');
  await pressButton('Edit');
  await screen.findByText('Edit area');
  return context;
}

/** Presses `buttonName` and waits until the editor has closed. */
export async function submitEditor(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitFor(() =>
    expect(screen.queryByText('Edit area')).not.toBeOnTheScreen(),
  );
}
