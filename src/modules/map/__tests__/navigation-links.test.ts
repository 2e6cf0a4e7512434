import { listNavigationUrls, openFirstUrl } from '../navigation-links';

const DESTINATION = { name: 'VICT', lat: 10.7691666, lng: 106.795 };

describe('listNavigationUrls', () => {
  it('lists turn-by-turn navigation before any map app on Android', () => {
    expect(listNavigationUrls(DESTINATION, 'android')).toEqual([
      'google.navigation:q=10.769167,106.795000',
      'geo:0,0?q=10.769167,106.795000(VICT)',
    ]);
  });

  it('lists Google Maps before Apple Maps on iOS', () => {
    expect(listNavigationUrls(DESTINATION, 'ios')).toEqual([
      'comgooglemaps://?daddr=10.769167,106.795000&directionsmode=driving',
      'maps://?daddr=10.769167,106.795000&dirflg=d',
    ]);
  });

  it('keeps the name of the stop inside the label', () => {
    const urls = listNavigationUrls({ ...DESTINATION, name: 'Cổng (B) &q=1#2' }, 'android');

    expect(urls[1]).toBe('geo:0,0?q=10.769167,106.795000(C%E1%BB%95ng%20%28B%29%20%26q%3D1%232)');
  });
});

describe('openFirstUrl', () => {
  it('stops at the first link that opens', async () => {
    const openUrl = jest.fn().mockRejectedValueOnce(new Error('no app'));

    const isOpened = await openFirstUrl({ openUrl }, ['first:', 'second:', 'third:']);

    expect(isOpened).toBe(true);
    expect(openUrl.mock.calls).toEqual([['first:'], ['second:']]);
  });

  it('resolves false when no link opens', async () => {
    const openUrl = jest.fn().mockRejectedValue(new Error('no app'));

    expect(await openFirstUrl({ openUrl }, ['first:', 'second:'])).toBe(false);
  });
});
