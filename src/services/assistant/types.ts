export interface Assistant {}
