import type {LocationFix} from '../../../src/types/location';

const DEFAULT_ACCURACY_M = 5;

function readChildText(element: Element, name: string): string | undefined {
  return element.getElementsByTagNameNS('*', name)[0]?.textContent ?? undefined;
}

/** Returns the track points of a GPX document. Points without a time are one second apart. */
export function parseGpxFixes(text: string): LocationFix[] {
  const document = new DOMParser().parseFromString(text, 'application/xml');
  const elements = Array.from(document.getElementsByTagNameNS('*', 'trkpt'));
  return elements.map((element, index) => {
    const time = readChildText(element, 'time');
    return {
      lat: Number(element.getAttribute('lat')),
      lng: Number(element.getAttribute('lon')),
      accuracyM: Number(
        readChildText(element, 'accuracy') ?? DEFAULT_ACCURACY_M,
      ),
      timestamp: time ? Date.parse(time) : index * 1000,
    };
  });
}
