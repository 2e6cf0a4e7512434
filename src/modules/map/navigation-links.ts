import type { Stop } from '@kilopost/domain';
import type { PlatformOSType } from 'react-native';
import type { ExternalLinks } from '../../core/services/device-services';

export type Destination = Pick<Stop, 'name' | 'lat' | 'lng'>;

/** Returns the links to navigation apps, best first. */
export function listNavigationUrls(
  { name, lat, lng }: Destination,
  platform: PlatformOSType,
): string[] {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (platform === 'ios') {
    return [
      `comgooglemaps://?daddr=${point}&directionsmode=driving`,
      `maps://?daddr=${point}&dirflg=d`,
    ];
  }
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return [`google.navigation:q=${point}`, `geo:0,0?q=${point}(${label})`];
}

/** Resolves false when no installed app handles any of `urls`. */
export async function openFirstUrl(externalLinks: ExternalLinks, urls: string[]): Promise<boolean> {
  for (const url of urls) {
    try {
      await externalLinks.openUrl(url);
      return true;
    } catch {
      // The app for this url is not installed.
    }
  }
  return false;
}
