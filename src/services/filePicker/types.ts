export interface FilePicker {}
