import { render, screen } from '@testing-library/react-native';
import { NativeRemoteImage } from '../remote-image.adapter';

it('passes the headers in an array source, the only form that Android forwards', () => {
  const source = {
    uri: 'https://api.example.com/media/1',
    headers: { Authorization: 'Bearer token-1' },
  };

  render(<NativeRemoteImage {...source} />);

  expect(screen.root).toHaveProp('source', [source]);
});
