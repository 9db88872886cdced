import {createFakeBilling} from '../../dev/services/createFakeBilling';
import {createMemoryFiles} from '../../dev/services/createMemoryFiles';
import type {Services} from '../../src/services/types';
import {createFakeAssistant} from './createFakeAssistant';
import {createFakeAttribution} from './createFakeAttribution';
import {createFakeDatePicker} from './createFakeDatePicker';
import {createFakeDevice} from './createFakeDevice';
import {createFakeFilePicker} from './createFakeFilePicker';
import {createFakePermissions} from './createFakePermissions';
import {createFakePhotos} from './createFakePhotos';
import {createFakePlayer} from './createFakePlayer';
import {createFakeRecorder} from './createFakeRecorder';
import {createFakeReminders} from './createFakeReminders';
import {createFakeSharing} from './createFakeSharing';
import {createFakeStorage} from './createFakeStorage';

export function createFakeServices() {
  const files = createMemoryFiles();
  return {
    assistant: createFakeAssistant(),
    attribution: createFakeAttribution(),
    billing: createFakeBilling(),
    datePicker: createFakeDatePicker(),
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(),
    files,
    permissions: createFakePermissions(),
    photos: createFakePhotos(files),
    player: createFakePlayer(),
    recorder: createFakeRecorder(files),
    reminders: createFakeReminders(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
