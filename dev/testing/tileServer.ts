import {Image} from 'react-native';
import type {TileLayer} from '../../src/types/tiles';
import type {TestDevice} from './testDevice';

const IMAGE_PREFIX = 'PNG';

export function buildTileLayer(values: Partial<TileLayer> = {}): TileLayer {
  return {
    id: 'drone',
    name: 'Drone survey',
    urlTemplate: 'https://drone.example/{z}/{x}/{y}.png',
    attribution: '',
    minZoom: 0,
    maxZoom: 22,
    isVisible: true,
    opacity: 100,
    ...values,
  };
}

/** Answers the device's downloads as a tile server does. Replace `respond` to change the answer. */
export function attachTileServer({files}: TestDevice) {
  const server = {
    requestedUrls: [] as string[],
    respond: async (_url: string) => ({status: 200, body: 'PNG 10 B..'}),
  };
  files.downloadFile = async ({url, path, signal}) => {
    server.requestedUrls.push(url);
    const {status, body} = await server.respond(url);
    if (signal?.aborted) {
      throw new Error('The download was aborted.');
    }
    if (status === 200) {
      await files.writeText(path, body);
    }
    return {status};
  };
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async (uri, onSize, onError) => {
      const body = await files.readText(uri.replace('file:///', ''));
      return body.startsWith(IMAGE_PREFIX) ? onSize(256, 256) : onError();
    });
  return server;
}
