import type { MapProps } from './map-props';

/** react-native-maps has no browser build, so there the list stands alone. */
export const LocationsMap = (_props: MapProps) => null;
