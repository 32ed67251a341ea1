import { Linking } from 'react-native';

/** The WMO's directory of every nation's official marine forecasts and warnings. */
export const OFFICIAL_FORECASTS_URL = 'https://wwmiws.wmo.int/';

export function openOfficialForecasts(): void {
  void Linking.openURL(OFFICIAL_FORECASTS_URL);
}
