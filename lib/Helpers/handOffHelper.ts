import type {Shop} from '../../types/dealer';
import type {Coordinates} from '../../types/position';
import type {Links} from '../../types/runtime';

function hasUnifiedMapsLinks(iosVersion: string) {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

// A plain number turns to exponents beside the equator and the Greenwich meridian.
const spotOf = ({lat, lng}: Coordinates) =>
  [lat, lng].map(degrees => degrees.toFixed(7).replace(/\.?0+$/, '')).join();

export function webDirectionsUrl(spot: Coordinates): string {
  const destination = encodeURIComponent(spotOf(spot));
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Addresses to try in turn. None names a way of travel, which stays the maps app's choice. */
export function directionsUrls(
  shop: Pick<Shop, 'name' | 'lat' | 'lng'>,
  {os, version}: Links['system'],
): string[] {
  const spot = spotOf(shop);
  const onTheWeb = webDirectionsUrl(shop);
  if (os === 'ios') {
    return [
      hasUnifiedMapsLinks(version)
        ? `https://maps.apple.com/directions?destination=${spot}`
        : `https://maps.apple.com/?daddr=${spot}`,
      onTheWeb,
    ];
  }
  if (os === 'android') {
    const label = encodeURIComponent(shop.name)
      .replace(/\(/g, '%28')
      .replace(/\)/g, '%29');
    return [`geo:0,0?q=${spot}(${label})`, onTheWeb];
  }
  return [onTheWeb];
}

/** False when no app takes any of them. */
export async function openFirst(
  links: Links,
  urls: string[],
): Promise<boolean> {
  for (const url of urls) {
    if (
      await links.open(url).then(
        () => true,
        () => false,
      )
    ) {
      return true;
    }
  }
  return false;
}
