import { formatCoordinates } from '../../../shared/formatters';
import { parseCoordinates } from '../parse-coordinates';

const EXPECTED_COORDINATES = { lat: 10.7769, lng: 106.7009 };

describe('parseCoordinates', () => {
  it.each([
    '10.7769, 106.7009',
    '10.7769,106.7009',
    '  10.7769\t106.7009\n',
    '10,7769 106,7009',
    '10,7769, 106,7009',
    '10,7769,106,7009',
    '10,7769; 106,7009',
    '(10.7769, 106.7009)',
    '(10,7769000, 106,7009000)',
    '10.7769° N, 106.7009° E',
    '10,77690° B, 106,70090° Đ',
  ])('reads the decimal pair %j', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'valid', coordinates: EXPECTED_COORDINATES });
  });

  it.each([
    `10°46'36.84"N 106°42'03.24"E`,
    `10° 46' 36.84" N, 106° 42' 3.24" E`,
    '10°46’36.84”N 106°42’03.24”E',
    `10°46'36,84"B 106°42'03,24"Đ`,
  ])('reads the degrees, minutes and seconds of %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'valid', coordinates: EXPECTED_COORDINATES });
  });

  it.each([
    'https://www.google.com/maps?q=10.7769,106.7009',
    'https://www.google.com/maps/search/?api=1&query=10.7769%2C106.7009',
    'https://www.google.com/maps/dir/?api=1&destination=10.7769%2C%20106.7009',
    'https://www.google.com/maps/search/10.7769,+106.7009?entry=tts',
    'https://maps.apple.com/?ll=10.7769,106.7009&q=Kho',
    'google.com/maps/@10.7769,106.7009,17z',
    'Kho Long An https://maps.google.com/?q=10.7769,106.7009',
  ])('reads the link %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'valid', coordinates: EXPECTED_COORDINATES });
  });

  it.each([
    [
      'the place over the centre of the view',
      '/place/Kho/@10.5,106.5,17z/data=!3d10.7769!4d106.7009',
    ],
    ['the query over the centre of the view', '/@10.5,106.5,17z?ll=10.5,106.5&q=10.7769,106.7009'],
    ['the last of two places', '/place/Kho/data=!3d10.5!4d106.5!3m5!3d10.7769!4d106.7009'],
  ])('prefers %s', (_description, path) => {
    expect(parseCoordinates(`https://www.google.com/maps${path}`)).toEqual({
      status: 'valid',
      coordinates: EXPECTED_COORDINATES,
    });
  });

  it.each(['10.45, 106.30', '10.45°, 106.30°'])(
    'does not read the decimals of %s as minutes',
    text => {
      expect(parseCoordinates(text)).toEqual({
        status: 'valid',
        coordinates: { lat: 10.45, lng: 106.3 },
      });
    },
  );

  it('reads back what formatCoordinates writes', () => {
    const coordinates = { lat: -33.859972, lng: 151.211111 };

    expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({
      status: 'valid',
      coordinates,
    });
  });

  it('offers the swapped pair when the longitude comes first', () => {
    expect(parseCoordinates('106.7009, 10.7769')).toEqual({
      status: 'reversed',
      coordinates: EXPECTED_COORDINATES,
    });
  });

  it.each([
    ['https://maps.app.goo.gl/AbCdEf123', 'short_link'],
    ['goo.gl/maps/AbCdEf123', 'short_link'],
    ['https://www.google.com/maps?q=Cang+Cat+Lai', 'link_without_coordinates'],
    ['110.7769, 106.7009', 'out_of_range'],
    ['10.7769, 206.7009', 'out_of_range'],
    ['', 'invalid'],
    ['10.7769', 'invalid'],
    ['10,77', 'invalid'],
    ['10.7769, 106.7009, 17.5', 'invalid'],
    [`10°76'36.8"N 106°42'03.2"E`, 'invalid'],
    ['1295B Nguyễn Thị Định', 'invalid'],
  ])('reports %j as %s', (text, status) => {
    expect(parseCoordinates(text)).toEqual({ status });
  });
});
