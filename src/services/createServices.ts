import {createAssistant} from './assistant/createAssistant';
import {createAttribution} from './attribution/createAttribution';
import {createBilling} from './billing/createBilling';
import {createDatePicker} from './datePicker/createDatePicker';
import {createDevice} from './device/createDevice';
import {createFilePicker} from './filePicker/createFilePicker';
import {createFiles} from './files/createFiles';
import {createPermissions} from './permissions/createPermissions';
import {createPhotos} from './photos/createPhotos';
import {createPlayer} from './player/createPlayer';
import {createRecorder} from './recorder/createRecorder';
import {createReminders} from './reminders/createReminders';
import {createSharing} from './sharing/createSharing';
import {createStorage} from './storage/createStorage';
import type {Services} from './types';

export function createServices(): Services {
  const files = createFiles();
  return {
    assistant: createAssistant(),
    attribution: createAttribution(),
    billing: createBilling(),
    datePicker: createDatePicker(),
    device: createDevice(),
    filePicker: createFilePicker(files),
    files,
    permissions: createPermissions(),
    photos: createPhotos(files),
    player: createPlayer(),
    recorder: createRecorder(),
    reminders: createReminders(),
    sharing: createSharing(files),
    storage: createStorage(),
  };
}
