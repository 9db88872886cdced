import type {Services} from '../../src/services/types';
import {createBrowserAssistant} from './createBrowserAssistant';
import {createBrowserAttribution} from './createBrowserAttribution';
import {createBrowserBilling} from './createBrowserBilling';
import {createBrowserDatePicker} from './createBrowserDatePicker';
import {createBrowserDevice} from './createBrowserDevice';
import {createBrowserFilePicker} from './createBrowserFilePicker';
import {createBrowserPermissions} from './createBrowserPermissions';
import {createBrowserPhotos} from './createBrowserPhotos';
import {createBrowserPlayer} from './createBrowserPlayer';
import {createBrowserRecorder} from './createBrowserRecorder';
import {createBrowserReminders} from './createBrowserReminders';
import {createBrowserSharing} from './createBrowserSharing';
import {createBrowserStorage} from './createBrowserStorage';
import {createMemoryFiles} from './createMemoryFiles';

export function createBrowserServices(): Services {
  const files = createMemoryFiles();
  return {
    assistant: createBrowserAssistant(),
    attribution: createBrowserAttribution(),
    billing: createBrowserBilling(),
    datePicker: createBrowserDatePicker(),
    device: createBrowserDevice(),
    filePicker: createBrowserFilePicker(),
    files,
    permissions: createBrowserPermissions(),
    photos: createBrowserPhotos(),
    player: createBrowserPlayer(),
    recorder: createBrowserRecorder(files),
    reminders: createBrowserReminders(),
    sharing: createBrowserSharing(),
    storage: createBrowserStorage(),
  };
}
