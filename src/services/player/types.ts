export interface Player {}
