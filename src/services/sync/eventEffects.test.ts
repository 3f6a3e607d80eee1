import {QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {createQueryClient} from '../api/queryCache';
import {applyEvent} from './eventEffects';

test('an event during the first load of a query causes another fetch', async () => {
  const client = createQueryClient();
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('old')
    .mockResolvedValue('new');
  const observer = new QueryObserver(client, {queryKey: ['groups'], queryFn});
  const unsubscribe = observer.subscribe(jest.fn());

  applyEvent({type: 'groups_changed'}, {queries: {client}});

  await waitFor(() => expect(client.getQueryData(['groups'])).toBe('new'));
  unsubscribe();
});

test('an unknown event type is ignored', () => {
  const pointSync = {syncPoints: jest.fn()};

  applyEvent({type: 'weather_changed'}, {pointSync, queries: {}});

  expect(pointSync.syncPoints).not.toHaveBeenCalled();
});
