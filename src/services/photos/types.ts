export interface Photos {}
