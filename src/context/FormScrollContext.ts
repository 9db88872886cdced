import {type ComponentRef, createContext} from 'react';
import type {View} from 'react-native';

/** Scrolls the enclosing FormScrollView until `view` is visible. It does nothing outside one. */
export const FormScrollContext = createContext<(view: ComponentRef<typeof View> | null) => void>(
  () => {},
);
