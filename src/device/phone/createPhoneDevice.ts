// Hermes lacks Intl.PluralRules and crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import * as fileSystem from '@dr.pogodin/react-native-fs';
import Geolocation from '@react-native-community/geolocation';
import ImageEditor from '@react-native-community/image-editor';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import * as picker from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { Device } from '../Device';
import { MapboxView } from './MapboxView';
import { createPhoneCamera } from './phoneCamera';
import { createPhoneConnectivity } from './phoneConnectivity';
import { createPhoneFileStore } from './phoneFiles';
import { createPhoneLocation } from './phoneLocation';
import { locationPermission, requestCameraAccess } from './phonePermissions';
import { openPhoneStorage } from './phoneStorage';
import { runExclusive } from './runExclusive';
import { shareFile } from './shareFile';

function describePhone(): string {
  return Platform.OS === 'android'
    ? `${Platform.constants.Model}, Android ${Platform.constants.Release}`
    : `iOS ${Platform.Version}`;
}

export function getPhoneLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

export async function createPhoneDevice(): Promise<Device> {
  const dataDirectory = `${fileSystem.DocumentDirectoryPath}/spruceline`;
  const stores = await openPhoneStorage(dataDirectory);
  const files = createPhoneFileStore(fileSystem, `${dataDirectory}/images`);
  const connectivity = createPhoneConnectivity(NetInfo);
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    description: describePhone(),
    locale: getPhoneLocale(),
    ...stores,
    location: createPhoneLocation(Geolocation, locationPermission),
    camera: createPhoneCamera({
      picker,
      editor: ImageEditor,
      requestCameraAccess,
      files,
      unlink: fileSystem.unlink,
    }),
    files,
    connectivity,
    createId: () => createUuid(),
    shareFile,
    runExclusive,
    openSystemSettings: () => Linking.openSettings(),
    MapView: MapboxView,
  };
}
