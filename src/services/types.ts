import type {Assistant} from './assistant/types';
import type {Attribution} from './attribution/types';
import type {Billing} from './billing/types';
import type {DatePicker} from './datePicker/types';
import type {Device} from './device/types';
import type {FilePicker} from './filePicker/types';
import type {Files} from './files/types';
import type {Permissions} from './permissions/types';
import type {Photos} from './photos/types';
import type {Player} from './player/types';
import type {Recorder} from './recorder/types';
import type {Reminders} from './reminders/types';
import type {Sharing} from './sharing/types';
import type {KeyValueStorage} from './storage/types';

/** Everything that the app needs from the platform. An entry point hands it to `App`. */
export type Services = {
  assistant: Assistant;
  attribution: Attribution;
  billing: Billing;
  datePicker: DatePicker;
  device: Device;
  filePicker: FilePicker;
  files: Files;
  permissions: Permissions;
  photos: Photos;
  player: Player;
  recorder: Recorder;
  reminders: Reminders;
  sharing: Sharing;
  storage: KeyValueStorage;
};
