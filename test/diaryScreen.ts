import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {listEntries} from '../src/domain/diary/entryQueries';
import {readStoredData} from '../src/redux/persistence/readStoredData';
import {BABY_ID} from './factories';
import type {FakeServices} from './fakes/createFakeServices';
import {pressControl, renderApp, type RenderOptions} from './renderApp';

const PHONE_SIZE = {width: 390, height: 844};

/** Mounts the App and opens the Diary tab. */
export async function openDiary(options: RenderOptions = {}, windowSize = PHONE_SIZE) {
  Dimensions.set({window: {...windowSize, scale: 2, fontScale: 1}});
  const {services} = await renderApp(options);
  await pressControl('Diary', 'tab');
  return services;
}

export async function openNewEditor(typeName: string) {
  await pressControl('Add an entry');
  await pressControl(new RegExp(`^${typeName},`));
}

/** Sets the time field with this label to a local time. */
export async function pickTime(services: FakeServices, label: string, time: string) {
  services.datePicker.answers.push(time);
  await pressControl(new RegExp(`^${label},`));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function readStoredEntries(services: FakeServices, babyId = BABY_ID) {
  return listEntries((await readStoredData(services.storage)).entriesByMonth, babyId);
}
