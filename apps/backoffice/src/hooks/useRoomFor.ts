import { useWindowDimensions } from 'react-native';

/** The narrowest window in which each of these fits. */
const FITS_FROM = { margins: 640, sidebar: 900, queueBesideDetail: 1130 };

export function useRoomFor(what: keyof typeof FITS_FROM): boolean {
  return useWindowDimensions().width >= FITS_FROM[what];
}
