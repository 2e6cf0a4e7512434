import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { createDriverPhone, pressButton } from '../../../tests/support/render-app';
import { DeviceServicesContext } from '../../core/device-services.context';
import { ReportingErrorBoundary } from '../components/error-boundary.component';
import { createI18n } from '../i18n/language';

const renderError = new Error('render failed');

function renderFailingScreen() {
  const { device } = createDriverPhone([]);
  device.services.crashReporter.startReporting('user-id');
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  render(
    <DeviceServicesContext value={device.services}>
      <I18nextProvider i18n={createI18n('en')}>
        <ReportingErrorBoundary>
          <FailingScreen />
        </ReportingErrorBoundary>
      </I18nextProvider>
    </DeviceServicesContext>,
  );
  return { device, FailingScreen };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console).error.mockRestore());

it('reports a render error once', () => {
  const { device } = renderFailingScreen();

  expect(device.reportedErrors).toEqual([renderError]);
});

it('renders the screen again on Retry', async () => {
  const { FailingScreen } = renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
