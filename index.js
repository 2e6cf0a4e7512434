// Hermes has no crypto.getRandomValues, which uuid needs. This import must stay first.
import 'react-native-get-random-values';
import { createElement, useMemo } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices } from './src/native/native-services';

/** MainActivity.kt and SceneDelegate.swift pass `apiBaseUrl` from the build settings. */
function PhoneApp({ apiBaseUrl }) {
  const services = useMemo(() => ({ ...nativeServices, apiBaseUrl }), [apiBaseUrl]);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
