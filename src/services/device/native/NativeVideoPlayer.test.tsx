import {render} from '@testing-library/react-native';
import {useVideoPlayer} from 'expo-video';
import {NativeVideoPlayer} from './NativeVideoPlayer';

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  VideoView: () => null,
}));

const player = {addListener: jest.fn(() => ({remove: jest.fn()}))};
useVideoPlayer.mockReturnValue(player);

test('a renewed token does not replace the playing source', () => {
  const renderPlayer = token => (
    <NativeVideoPlayer uri="/media/1" headers={{Authorization: token}} />
  );

  render(renderPlayer('old')).rerender(renderPlayer('new'));

  expect(useVideoPlayer.mock.lastCall[0]).toEqual({
    uri: '/media/1',
    headers: {Authorization: 'old'},
  });
});

test('only an error status is reported', () => {
  const onError = jest.fn();
  render(<NativeVideoPlayer uri="/media/1" onError={onError} />);
  const [, notifyStatus] = player.addListener.mock.lastCall;

  notifyStatus({status: 'loading'});
  notifyStatus({status: 'error'});

  expect(onError).toHaveBeenCalledTimes(1);
});
